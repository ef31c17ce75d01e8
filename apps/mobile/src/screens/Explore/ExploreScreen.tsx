import {
  formatMorpheme,
  getShortMeaning,
  getStartBand,
  MORPHEME_KINDS,
  rankMorphemes,
  type MorphemeKind,
  type MorphemeProgress,
  type OriginLanguage,
} from '@rootling/domain';
import {
  ChipGroup,
  Column,
  EmptyState,
  ListContent,
  ProgressBar,
  Screen,
  spacing,
  Text,
  Tile,
  useIsNarrow,
} from '@rootling/ui';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StackHeader } from '../../components/common/Headers';
import { useContent } from '../../hooks/useContent';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudy } from '../../hooks/useStudy';

const ORIGIN_FILTERS = ['all', 'la', 'grc', 'ang', 'other'] as const;

type OriginFilter = (typeof ORIGIN_FILTERS)[number];

function matchesOrigin(originLang: OriginLanguage, filter: OriginFilter): boolean {
  return filter === 'all' || filter === (ORIGIN_FILTERS.find((candidate) => candidate === originLang) ?? 'other');
}

function MorphemeTile({ progress, columnCount }: { progress: MorphemeProgress; columnCount: number }): ReactElement {
  const { t } = useTranslation();
  const { language } = useContent();
  const navigation = useStackNavigation();
  const { morpheme, metCount, wordCount, availableCount } = progress;
  const { id, kind } = morpheme;
  return (
    <Tile
      tone={metCount > 0 ? kind : undefined}
      style={[styles.tile, { flex: 1 / columnCount }]}
      onPress={() => navigation.push('Morpheme', { morphemeId: id })}
    >
      <Column gap="none" align="center" style={styles.section}>
        <Text variant="heading" color={kind} isCentered>
          {formatMorpheme(morpheme)}
        </Text>
        <Text variant="caption" isCentered>
          {getShortMeaning(morpheme, language)}
        </Text>
      </Column>
      <Column gap="xs" style={styles.section}>
        <ProgressBar label={t('morpheme.studied', { total: metCount })} value={metCount} max={wordCount} tone={kind} />
        <Text variant="caption" color="neutral" isCentered>
          {metCount === wordCount ? t('explore.complete') : t('explore.newWords', { count: availableCount })}
        </Text>
      </Column>
    </Tile>
  );
}

export function ExploreScreen(): ReactElement {
  const { t } = useTranslation();
  const { catalogue } = useContent();
  const { data, settings } = useStudy();
  const columnCount = useIsNarrow() ? 2 : 3;
  const [kind, setKind] = useState<MorphemeKind>('root');
  const [origin, setOrigin] = useState<OriginFilter>('all');
  const ranking = useMemo(
    () => rankMorphemes(catalogue, data, kind, getStartBand(settings)),
    [catalogue, data, kind, settings],
  );

  const filters = (
    <Column gap="sm">
      <ChipGroup
        label={t('search.parts')}
        values={MORPHEME_KINDS}
        selectedValue={kind}
        getLabel={(value) => t(`explore.kinds.${value}`)}
        onSelect={setKind}
      />
      <ChipGroup
        isScrolling
        label={t('explore.origin')}
        values={ORIGIN_FILTERS}
        selectedValue={origin}
        getLabel={(value) => (value === 'all' || value === 'other' ? t(`explore.${value}`) : t(`origins.${value}`))}
        onSelect={setOrigin}
      />
      <Text variant="small" color="neutral">
        {t('explore.help')}
      </Text>
    </Column>
  );

  return (
    <Screen header={<StackHeader title={t('explore.title')} />}>
      <ListContent
        key={columnCount}
        numColumns={columnCount}
        columnWrapperStyle={styles.gridRow}
        initialNumToRender={5}
        data={ranking.filter(({ morpheme }) => matchesOrigin(morpheme.originLang, origin))}
        keyExtractor={({ morpheme }) => morpheme.id}
        ListHeaderComponent={filters}
        ListEmptyComponent={<EmptyState icon="git-network-outline" title={t('search.noResults')} />}
        renderItem={({ item }) => <MorphemeTile progress={item} columnCount={columnCount} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  gridRow: { gap: spacing.md },
  tile: {
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  section: { alignSelf: 'stretch' },
});
