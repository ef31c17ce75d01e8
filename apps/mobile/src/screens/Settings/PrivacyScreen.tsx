import { Card, Screen, ScrollContent, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';

const SECTIONS = ['device', 'server', 'others', 'notKept', 'deleting'] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('privacy.title')} />}>
      <ScrollContent>
        {SECTIONS.map((section) => (
          <Card key={section} gap="xs">
            <Text face="bold" role="heading">
              {t(`privacy.${section}.title`)}
            </Text>
            <Text color="neutral">{t(`privacy.${section}.text`)}</Text>
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}
