import { getHeadword } from '@rootling/domain';
import { Column, EmptyState, IconButton, ListContent, Row, Screen, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { WordRow } from '../../components/words/WordRow';
import { useStudy, useStudyStore } from '../../hooks/useStudy';
import { setWordKnown } from '../../services/study/cards';

export function KnownWordsScreen(): ReactElement {
  const { t } = useTranslation();
  const store = useStudyStore();
  const { data } = useStudy();
  const wordIds = [...data.knownWords]
    .sort(([, first], [, second]) => second.markedAt - first.markedAt)
    .map(([wordId]) => wordId);
  return (
    <Screen header={<StackHeader title={t('known.title')} />}>
      <ListContent
        data={wordIds}
        keyExtractor={(wordId) => wordId}
        ListHeaderComponent={wordIds.length > 0 ? <Text color="neutral">{t('known.help')}</Text> : null}
        ListEmptyComponent={<EmptyState icon="checkmark-done" title={t('known.empty')} message={t('known.help')} />}
        renderItem={({ item: wordId }) => (
          <Row>
            <Column isFlexible>
              <WordRow wordId={wordId} />
            </Column>
            <IconButton
              icon="arrow-undo"
              label={t('known.takeBack', { word: getHeadword(wordId) })}
              onPress={() => setWordKnown(store, wordId, false)}
            />
          </Row>
        )}
      />
    </Screen>
  );
}
