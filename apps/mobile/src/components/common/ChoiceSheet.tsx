import { ChoiceList, Sheet, type ChoiceListProps } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

/** A single choice that closes once made. */
export function ChoiceSheet<Value extends string | number>({
  onClose,
  onSelect,
  ...props
}: ChoiceListProps<Value> & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  function selectValue(value: Value): void {
    onClose();
    onSelect(value);
  }
  return (
    <Sheet title={props.label} closeLabel={t('common.close')} onClose={onClose}>
      <ChoiceList {...props} onSelect={selectValue} />
    </Sheet>
  );
}
