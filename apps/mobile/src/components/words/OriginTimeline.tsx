import type { OriginStep, Word } from '@rootling/domain';
import { Column, createThemedStyles, Row, spacing, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The road into English, oldest step first. It wraps when the forms are long. */
export function OriginTimeline({ word }: { word: Word }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (word.origin.length === 0)
    return (
      <Text variant="small" color="neutral">
        {t('word.unknownOrigin')}
      </Text>
    );
  const steps: OriginStep[] = [...word.origin, { lang: 'en', form: word.lemma }];
  return (
    <Row gap="none" align="flex-start" isWrapping style={styles.timeline}>
      {steps.map(({ lang, form }, index) => (
        <Column key={index} gap="xxs" style={styles.step}>
          <Row gap="none">
            <View style={styles.dot} />
            {index < steps.length - 1 && <View style={styles.line} />}
          </Row>
          <Text variant="caption" color="neutral" style={styles.label}>
            {t(`origins.${lang}`)}
          </Text>
          <Text variant="small" face="bold" style={styles.label}>
            {form}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  timeline: { rowGap: spacing.sm },
  step: { flexGrow: 1, maxWidth: '100%' },
  label: { paddingRight: spacing.sm },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: tones.action.text },
  line: { flex: 1, height: 2, opacity: 0.45, backgroundColor: colors.accent },
}));
