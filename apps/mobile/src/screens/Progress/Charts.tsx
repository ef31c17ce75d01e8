import { DAY_MS, getStudyDayDate, type DayTotals } from '@rootling/domain';
import { Card, fontFaces, SectionLabel, sizes, spacing, Text, useTheme } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BarChart, ContributionGraph, type CartesianChartTheme } from 'react-native-chart-kit/v2';
import { useFormat } from '../../hooks/useFormat';

const CALENDAR_CELL_SIZE = 16;
const CALENDAR_GUTTER = 3;
const CALENDAR_LABEL_WIDTH = 64;

function useChartLayout(): { width: number; theme: CartesianChartTheme } {
  const { colors, tones } = useTheme();
  const { width } = useWindowDimensions();
  return {
    width: Math.min(width, sizes.contentWidth) - 2 * (spacing.xl + spacing.lg),
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.hairline,
      axis: colors.hairline,
      text: colors.text,
      mutedText: tones.neutral.text,
      series: [colors.accent],
      typography: { fontFamily: fontFaces.regular.fontFamily },
    },
  };
}

export function StudyCalendar({
  totalsByDay,
  today,
}: {
  totalsByDay: ReadonlyMap<number, DayTotals>;
  today: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatStudyDay } = useFormat();
  const { colors, heatScale } = useTheme();
  const layout = useChartLayout();

  const weekCount = Math.floor((layout.width - CALENDAR_LABEL_WIDTH) / (CALENDAR_CELL_SIZE + CALENDAR_GUTTER));
  const dayCount = 7 * weekCount;
  const values = [...totalsByDay.values()]
    .filter(({ studyDay }) => studyDay > today - dayCount && studyDay <= today)
    .map((day) => ({
      date: getStudyDayDate(day.studyDay),
      count: day.learnedCount + day.reviewCount + day.practiceCount,
    }));
  const summary = t('progress.daysStudied', { studied: values.length, total: dayCount });

  return (
    <Card gap="sm">
      <SectionLabel role="heading">{t('progress.calendar')}</SectionLabel>
      <ContributionGraph
        {...layout}
        height={168}
        values={values}
        endDate={getStudyDayDate(today)}
        numDays={dayCount}
        weekStartsOn={1}
        cellSize={CALENDAR_CELL_SIZE}
        gutterSize={CALENDAR_GUTTER}
        colors={heatScale}
        emptyColor={colors.inset}
        // The first column can fall late in a month, where its label would overlap the next.
        getMonthLabel={(_monthIndex, date) =>
          date.getUTCDate() > 14 ? '' : formatStudyDay(date.getTime() / DAY_MS, { month: 'short' })
        }
        // Study day 3 was a Sunday, which is weekday 0.
        getWeekdayLabel={(weekday) => formatStudyDay(3 + weekday, { weekday: 'narrow' })}
        accessibilityLabel={summary}
      />
      <Text variant="small" color="neutral">
        {summary}
      </Text>
    </Card>
  );
}

export function ForecastChart({ dueCounts, today }: { dueCounts: number[]; today: number }): ReactElement {
  const { t } = useTranslation();
  const { formatStudyDay, formatNumber } = useFormat();
  const layout = useChartLayout();
  const totalCount = dueCounts.reduce((sum, count) => sum + count, 0);
  const summary = t('home.dueWords', { count: totalCount });
  return (
    <Card gap="sm">
      <SectionLabel role="heading">{t('progress.forecast')}</SectionLabel>
      {totalCount > 0 && (
        <BarChart
          {...layout}
          height={170}
          data={dueCounts.map((count, index) => ({
            day: formatStudyDay(today + index, { month: 'numeric', day: 'numeric' }),
            count,
          }))}
          xKey="day"
          yKey="count"
          barRadius={2}
          yTickCount={3}
          formatYLabel={(count) => (Number.isInteger(count) ? formatNumber(count) : '')}
          accessibilityLabel={summary}
        />
      )}
      <Text variant="small" color="neutral">
        {summary}
      </Text>
    </Card>
  );
}
