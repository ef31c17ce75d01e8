import { findBestAttempt, GRAMMAR_TOPICS } from '@rootling/domain';
import { ListRow, RowGroup, Screen, ScrollContent } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import type { ScreenProps } from '../../constants/routes';
import { useContent } from '../../hooks/useContent';
import { useStudy } from '../../hooks/useStudy';

export function GrammarScreen({ navigation }: ScreenProps<'Grammar'>): ReactElement {
  const { t } = useTranslation();
  const { grammarItems } = useContent();
  const { attempts } = useStudy().data;
  const topics = GRAMMAR_TOPICS.filter((topic) => grammarItems.some((item) => item.topic === topic));
  return (
    <Screen header={<StackHeader title={t('grammar.title')} />}>
      <ScrollContent>
        <RowGroup>
          <ListRow
            icon="create-outline"
            label={t('sentence.title')}
            onPress={() => navigation.navigate('SentenceCheck')}
          />
        </RowGroup>
        <RowGroup title={t('grammar.topicsTitle')}>
          {topics.map((topic) => {
            const best = findBestAttempt(attempts.values(), topic);
            return (
              <ListRow
                key={topic}
                icon={best && best.correct === best.items ? 'checkmark-circle' : 'book-outline'}
                label={t(`grammar.topics.${topic}`)}
                detail={best && t('grammar.best', { score: `${best.correct} / ${best.items}` })}
                onPress={() => navigation.navigate('GrammarQuiz', { topic })}
              />
            );
          })}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
