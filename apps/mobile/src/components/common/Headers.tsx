import { Column, IconButton, ProgressBar, Row, Text, useIsNarrow } from '@rootling/ui';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStackNavigation } from '../../hooks/useStackNavigation';

interface HeaderProps {
  title?: string;
  /** Controls at the end of the header. */
  children?: ReactNode;
}

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <Row justify="space-between">
      <Text variant={useIsNarrow() ? 'lead' : 'title'} face="bold" role="heading">
        {title}
      </Text>
      <Row>{children}</Row>
    </Row>
  );
}

export function StackHeader({ title, children }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Row gap="md">
      <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      {title ? (
        <Text variant="lead" face="bold" role="heading">
          {title}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}

interface RunHeaderProps {
  /** One-based. */
  position: number;
  total: number;
  children?: ReactNode;
}

/** The header of a run of cards or questions. */
export function RunHeader({ position, total, children }: RunHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Row gap="md">
      <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
      <Column isFlexible>
        <ProgressBar label={t('progress.title')} value={position} max={total} />
      </Column>
      <Text variant="small" face="bold">{`${position} / ${total}`}</Text>
      {children}
    </Row>
  );
}
