import { getWordStatus } from '@rootling/domain';
import { Column, EmptyState, ListContent, Screen } from '@rootling/ui';
import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { SearchField } from '../../components/common/SearchField';
import { LoadingState } from '../../components/common/States';
import { MorphemeLinks } from '../../components/morphemes/MorphemeLinks';
import { StatusWordRow } from '../../components/words/StatusWordRow';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { useStudy } from '../../hooks/useStudy';

const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const { data } = useStudy();
  const { searchIndex, isComplete } = useSearchIndex();
  const { words, morphemes } = searchIndex.search(query);

  function renderEmptyState(): ReactElement | null {
    if (!query.trim())
      return <EmptyState icon="search-outline" title={t('search.emptyTitle')} message={t('search.emptyMessage')} />;
    if (!isComplete) return <LoadingState />;
    if (morphemes.length > 0) return null;
    return <EmptyState icon="help-circle-outline" title={t('search.noResults')} message={t('search.noResultsHelp')} />;
  }

  return (
    <ListContent
      data={words}
      ListHeaderComponent={
        morphemes.length > 0 ? <MorphemeLinks title={t('search.parts')} morphemes={morphemes} /> : null
      }
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item }) => <StatusWordRow wordId={item.id} status={getWordStatus(data, item.id)} />}
    />
  );
});

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // The typed letter is painted first, and the next keystroke can interrupt the rendering of the results.
  const deferredQuery = useDeferredValue(query);
  const header = (
    <StackHeader>
      <Column isFlexible>
        <SearchField label={t('search.field')} autoFocus value={query} onChangeText={setQuery} />
      </Column>
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <SearchResults query={deferredQuery} />
    </Screen>
  );
}
