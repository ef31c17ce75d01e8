import {
  CARD_STATES,
  countCardsByState,
  countRootsMet,
  forecastDueCounts,
  listActiveCards,
  listSharedParts,
  listTroubleCards,
  sumDayTotals,
  sumReviews,
  type CardState,
} from '@rootling/domain';
import {
  Card,
  Column,
  Figures,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
  Screen,
  ScrollContent,
  SectionLabel,
  Tag,
  Text,
  type Tone,
} from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { MorphemeLinks } from '../../components/morphemes/MorphemeLinks';
import { WordRow } from '../../components/words/WordRow';
import type { ScreenProps } from '../../constants/routes';
import { useContent } from '../../hooks/useContent';
import { useFormat } from '../../hooks/useFormat';
import { useStudy } from '../../hooks/useStudy';
import { ForecastChart, StudyCalendar } from './Charts';

const PERIOD_DAYS = 30;
const STATE_TONES: Record<CardState, Tone> = {
  new: 'prefix',
  learning: 'action',
  review: 'warning',
  mastered: 'success',
};

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const { catalogue } = useContent();
  const { data, now } = useStudy();

  const cards = listActiveCards(data);
  const countsByState = countCardsByState(cards);
  const totalsByDay = sumDayTotals(data.log.values(), data.archivedTotals.values());
  const { reviewCount, passCount } = sumReviews(totalsByDay.values(), now.studyDay - PERIOD_DAYS + 1);
  const rootCount = countRootsMet(catalogue, data);
  const troubleCards = listTroubleCards(cards);

  return (
    <Screen header={<StackHeader title={t('progress.title')} />}>
      <ScrollContent>
        <Card>
          <Figures
            figures={[
              { value: formatNumber(cards.length), label: t('progress.words', { count: cards.length }) },
              { value: reviewCount > 0 ? formatPercent(passCount / reviewCount) : '–', label: t('progress.passRate') },
              { value: formatNumber(rootCount), label: t('home.rootsMet', { count: rootCount }) },
            ]}
          />
        </Card>
        <StudyCalendar totalsByDay={totalsByDay} today={now.studyDay} />
        <Card>
          <SectionLabel role="heading">{t('progress.byState')}</SectionLabel>
          {CARD_STATES.map((state) => (
            <Column key={state} gap="xs">
              <Row justify="space-between">
                <Text variant="small">{t(`progress.states.${state}`)}</Text>
                <Text variant="small" face="bold">
                  {formatNumber(countsByState[state])}
                </Text>
              </Row>
              <ProgressBar
                label={t(`progress.states.${state}`)}
                value={countsByState[state]}
                max={cards.length}
                tone={STATE_TONES[state]}
              />
            </Column>
          ))}
        </Card>
        <ForecastChart dueCounts={forecastDueCounts(cards, now.studyDay, PERIOD_DAYS)} today={now.studyDay} />
        <RowGroup>
          <ListRow
            icon="checkmark-done"
            label={t('known.title')}
            trailing={<Text color="neutral">{formatNumber(data.knownWords.size)}</Text>}
            onPress={() => navigation.navigate('KnownWords')}
          />
        </RowGroup>
        <Text variant="heading" role="heading">
          {t('progress.troubleWords')}
        </Text>
        {troubleCards.length === 0 && <Text color="neutral">{t('progress.noTroubleWords')}</Text>}
        <MorphemeLinks
          title={t('progress.sharedParts')}
          morphemes={listSharedParts(
            catalogue,
            troubleCards.map((card) => card.wordId),
          )}
        />
        {troubleCards.map(({ wordId, lapses }) => (
          <WordRow
            key={wordId}
            wordId={wordId}
            trailing={<Tag label={t('progress.lapses', { count: lapses })} tone="danger" />}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
