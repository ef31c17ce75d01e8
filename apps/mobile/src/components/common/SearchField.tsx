import { IconButton, TextField, VERBATIM_INPUT_PROPS, type TextFieldProps } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

export function SearchField({ icon = 'search', trailing, ...props }: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton icon="close-circle" kind="plain" label={t('common.clear')} onPress={() => props.onChangeText?.('')} />
  );
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      icon={icon}
      enterKeyHint="search"
      trailing={props.value ? clearButton : trailing}
      {...props}
    />
  );
}
