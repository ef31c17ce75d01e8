import type { BattlePlayer } from '@rootling/domain/contracts';
import { Button, Card, Row, sizes, spacing, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/ServicesContext';
import { useStudySettings } from '../../hooks/useStudy';

/** Floats above the current screen. It is no dialog, because iOS cannot present one while a sheet is open. */
export function Invitation({ challenger }: { challenger: BattlePlayer }): ReactElement {
  const { t } = useTranslation();
  const { battles } = useServices();
  const { displayLang } = useStudySettings();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.anchor, { top: insets.top }]}>
      <Card kind="study" tone="action" gap="sm" role="alert" aria-live="assertive" style={styles.card}>
        <Text variant="heading">{t('battle.invitationTitle', { handle: challenger.handle })}</Text>
        <Text variant="small" color="neutral">
          {t('battle.invitationHelp', { rating: challenger.rating })}
        </Text>
        <Row isWrapping>
          <Button
            kind="secondary"
            isCompact
            isFlexible
            label={t('battle.decline')}
            onPress={() => battles.declineChallenge(challenger)}
          />
          <Button
            isCompact
            isFlexible
            label={t('battle.accept')}
            onPress={() => battles.acceptChallenge(challenger, displayLang)}
          />
        </Row>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
    padding: spacing.md,
  },
  card: { borderWidth: 1 },
});
