import { Banner, sizes, spacing } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useObservable } from '../../hooks/useObservable';
import { useStudyStore } from '../../hooks/useStudy';

/** Shown above every screen while a save has failed or stored data was unreadable. */
export function StorageNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { records } = useStudyStore();
  const hasWriteFailed = useObservable(records.hasWriteFailed);
  const hasUnreadableData = useObservable(records.hasUnreadableData);
  if (!hasWriteFailed && !hasUnreadableData) return null;
  return (
    <SafeAreaView edges={['top']} style={styles.notice}>
      {hasWriteFailed ? (
        <Banner
          tone="danger"
          message={t('storage.writeFailed')}
          action={{ label: t('common.retry'), onPress: () => void records.flush() }}
        />
      ) : (
        <Banner
          tone="warning"
          message={t('storage.unreadable')}
          action={{ label: t('common.ok'), onPress: () => records.hasUnreadableData.set(false) }}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  notice: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.sm,
  },
});
