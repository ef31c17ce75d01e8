import { getWordStatus, hasMetWord, listLookalikes, listTwins } from '@rootling/domain';
import { Button, Column, ListContent, ProgressBar, Row, Screen, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { NotFoundScreen } from '../../components/common/NotFoundScreen';
import { MorphemeCard } from '../../components/morphemes/MorphemeCard';
import { MorphemeLinks } from '../../components/morphemes/MorphemeLinks';
import { StatusWordRow } from '../../components/words/StatusWordRow';
import type { ScreenProps } from '../../constants/routes';
import { useContent } from '../../hooks/useContent';
import { useStudy } from '../../hooks/useStudy';
import { FamilyTree } from './FamilyTree';

export function MorphemeScreen({ route, navigation }: ScreenProps<'Morpheme'>): ReactElement {
  const { t } = useTranslation();
  const { morphemeId } = route.params;
  const { catalogue } = useContent();
  const { data } = useStudy();
  const morpheme = catalogue.getMorpheme(morphemeId);
  if (!morpheme) return <NotFoundScreen />;

  const family = catalogue.listFamily(morphemeId);
  const metWords = family.filter((word) => hasMetWord(data, word.id));
  const unmetWords = family.filter((word) => !hasMetWord(data, word.id));
  const quizWordIds = metWords.map((word) => word.id).filter((wordId) => !data.knownWords.has(wordId));
  const hasTree = morpheme.kind === 'root' && family.length > 1;
  const progressLabel = t('morpheme.studied', { total: metWords.length });

  const listHeader = (
    <Column gap="lg">
      <MorphemeCard morpheme={morpheme} />
      {hasTree && <FamilyTree root={morpheme} />}
      <MorphemeLinks title={t('morpheme.twins')} morphemes={listTwins(catalogue, morpheme)} />
      <MorphemeLinks title={t('morpheme.lookalikes')} morphemes={listLookalikes(catalogue, morpheme)} />
      <Column gap="sm">
        <Row justify="space-between">
          <Text variant="heading" role="heading">
            {t('morpheme.wordCount', { count: family.length })}
          </Text>
          <Text variant="small" color="neutral">
            {progressLabel}
          </Text>
        </Row>
        <ProgressBar label={progressLabel} value={metWords.length} max={family.length} tone={morpheme.kind} />
      </Column>
    </Column>
  );
  const footer = (
    <Row isWrapping>
      {unmetWords.length > 0 && (
        <Button
          isFlexible
          isCompact
          label={t('morpheme.learnFamily')}
          onPress={() => navigation.push('Learn', { morphemeId })}
        />
      )}
      {quizWordIds.length > 0 && (
        <Button
          isFlexible
          isCompact
          kind="secondary"
          label={t('morpheme.quizFamily')}
          onPress={() => navigation.push('Quiz', { wordIds: quizWordIds })}
        />
      )}
    </Row>
  );

  return (
    <Screen header={<StackHeader />} footer={footer}>
      <ListContent
        data={[...metWords, ...unmetWords]}
        // A tree fills the first screen by itself.
        initialNumToRender={hasTree ? 1 : 6}
        ListHeaderComponent={listHeader}
        renderItem={({ item }) => (
          <StatusWordRow wordId={item.id} markedId={morphemeId} status={getWordStatus(data, item.id)} />
        )}
      />
    </Screen>
  );
}
