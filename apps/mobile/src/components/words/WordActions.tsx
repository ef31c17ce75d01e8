import { getHeadword, isCustomWordId } from '@rootling/domain';
import { Icon, Row, Text, Touchable, useToast, type IconName } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleteSavedWord } from '../../hooks/useDeleteSavedWord';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudy, useStudyStore } from '../../hooks/useStudy';
import { setWordKnown } from '../../services/study/cards';
import { saveWords } from '../../services/study/savedWords';

function Action({ icon, label, onPress }: { icon: IconName; label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.action}>
      <Icon name={icon} />
      <Text variant="caption" color="action" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function WordActions({ wordId }: { wordId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const store = useStudyStore();
  const { data } = useStudy();
  const showToast = useToast();
  const deleteSavedWord = useDeleteSavedWord();

  function markKnown(): void {
    const undo = setWordKnown(store, wordId, true);
    showToast({
      message: t('word.markedKnown', { word: getHeadword(wordId) }),
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  return (
    <Row gap="none" align="stretch">
      {data.savedWords.has(wordId) ? (
        <Action icon="bookmark" label={t('word.saved')} onPress={() => deleteSavedWord(wordId)} />
      ) : (
        <Action icon="bookmark-outline" label={t('word.save')} onPress={() => saveWords(store, [wordId])} />
      )}
      {!isCustomWordId(wordId) && (
        <>
          <Action icon="mic-outline" label={t('word.sayIt')} onPress={() => navigation.push('Pronounce', { wordId })} />
          <Action
            icon="chatbubble-ellipses-outline"
            label={t('word.ask')}
            onPress={() => navigation.push('WordTutor', { wordId })}
          />
        </>
      )}
      {data.knownWords.has(wordId) ? (
        <Action
          icon="checkmark-done-circle"
          label={t('statuses.known')}
          onPress={() => setWordKnown(store, wordId, false)}
        />
      ) : (
        <Action icon="checkmark-done" label={t('word.markKnown')} onPress={markKnown} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, alignItems: 'center', justifyContent: 'flex-start' },
});
