import {
  MAX_CUSTOM_WORD_LENGTH,
  parseWordList,
  SAVED_WORD_FILTERS,
  SAVED_WORD_SORTS,
  type SavedWordFilter,
  type SavedWordSort,
} from '@rootling/domain';
import { Button, ChipGroup, Column, EmptyState, IconButton, ListContent, Row, Screen, useToast } from '@rootling/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/common/ChoiceSheet';
import { TabHeader } from '../../components/common/Headers';
import { SearchField } from '../../components/common/SearchField';
import { useContent } from '../../hooks/useContent';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudy, useStudyStore } from '../../hooks/useStudy';
import { saveNote, saveWords } from '../../services/study/savedWords';
import { CustomWordSheet } from './CustomWordSheet';
import { ListMenuSheet } from './ListMenuSheet';
import { PasteListSheet } from './PasteListSheet';
import { SavedWordRow } from './SavedWordRow';
import { useSavedWordList } from './useSavedWordList';

type OpenSheet = { name: 'sort' | 'menu' } | { name: 'paste' | 'customWord'; text: string };

export function MyWordsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const store = useStudyStore();
  const { catalogue } = useContent();
  const hasSavedWords = useStudy().data.savedWords.size > 0;
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<SavedWordFilter>('all');
  const [sort, setSort] = useState<SavedWordSort>('dateAdded');
  const [isEditing, setIsEditing] = useState(false);
  const [sheet, setSheet] = useState<OpenSheet>();
  const { savedWords, wordIds, dueCount, countsByFilter } = useSavedWordList(query, filter, sort);

  const entries = parseWordList(query);
  const [entry] = entries;
  const isList = entries.length > 1 || (entry ?? '').length > MAX_CUSTOM_WORD_LENGTH;

  function showWholeList(): void {
    setSheet(undefined);
    setQuery('');
    setFilter('all');
  }

  function addWord(wordId: string, note = ''): void {
    const isAdded = saveWords(store, [wordId]) > 0;
    if (note.trim()) saveNote(store, wordId, note);
    showToast({ message: t(isAdded ? 'myWords.added' : 'myWords.alreadySaved', { word: wordId }), tone: 'success' });
    showWholeList();
  }

  function submitQuery(): void {
    if (!entry) return;
    const word = catalogue.findWordBySpelling(entry);
    if (isList) setSheet({ name: 'paste', text: query });
    else if (word) addWord(word.id);
    else setSheet({ name: 'customWord', text: entry });
  }

  const header = (
    <>
      <TabHeader title={t('myWords.title')}>
        <IconButton icon="swap-vertical" label={t('myWords.sort')} onPress={() => setSheet({ name: 'sort' })} />
        {isEditing ? (
          <IconButton icon="checkmark" kind="filled" label={t('common.done')} onPress={() => setIsEditing(false)} />
        ) : (
          <IconButton
            icon="ellipsis-horizontal"
            isDisabled={wordIds.length === 0}
            label={t('myWords.menu')}
            onPress={() => setSheet({ name: 'menu' })}
          />
        )}
      </TabHeader>
      <SearchField
        icon="add"
        enterKeyHint="done"
        label={t('myWords.field')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={submitQuery}
        trailing={
          <IconButton
            icon="clipboard-outline"
            kind="plain"
            label={t('paste.title')}
            onPress={() => setSheet({ name: 'paste', text: '' })}
          />
        }
      />
    </>
  );
  const listHeader = (
    <Column gap="sm">
      {entry ? (
        <Button
          kind="secondary"
          icon="add"
          label={isList ? t('paste.add') : t('myWords.add', { word: entry })}
          onPress={submitQuery}
        />
      ) : null}
      {hasSavedWords && (
        <ChipGroup
          isScrolling
          label={t('myWords.filter')}
          values={SAVED_WORD_FILTERS}
          selectedValue={filter}
          getLabel={(value) => `${t(`myWords.filters.${value}`)} ${countsByFilter.get(value)}`}
          onSelect={setFilter}
        />
      )}
      {wordIds.length > 0 && (
        <Row isWrapping>
          <Button
            isCompact
            isFlexible
            kind={dueCount > 0 ? 'primary' : 'secondary'}
            label={t('myWords.review', { total: dueCount })}
            onPress={() => navigation.navigate('Review', { wordIds })}
          />
          <Button
            isCompact
            isFlexible
            kind="secondary"
            label={t('quiz.title')}
            onPress={() => navigation.navigate('Quiz', { wordIds })}
          />
          <Button
            isCompact
            isFlexible
            kind="secondary"
            label={t('quiz.practice')}
            onPress={() => navigation.navigate('Quiz', { wordIds, isPractice: true })}
          />
        </Row>
      )}
    </Column>
  );
  const emptyState = hasSavedWords ? (
    <EmptyState icon="funnel-outline" title={t('myWords.noMatches')} />
  ) : (
    <EmptyState icon="bookmark-outline" title={t('myWords.emptyTitle')} message={t('myWords.emptyMessage')}>
      <Button kind="secondary" label={t('paste.title')} onPress={() => setSheet({ name: 'paste', text: '' })} />
    </EmptyState>
  );

  return (
    <Screen header={header}>
      <ListContent
        data={savedWords}
        extraData={isEditing}
        // Keyed by position, so that sorting updates the rows instead of mounting new gesture handlers.
        keyExtractor={(_savedWord, index) => String(index)}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => <SavedWordRow savedWord={item} isEditing={isEditing} />}
      />
      {sheet?.name === 'sort' && (
        <ChoiceSheet
          label={t('myWords.sort')}
          choices={SAVED_WORD_SORTS.map((value) => ({ value, label: t(`myWords.sorts.${value}`) }))}
          selectedValue={sort}
          onSelect={setSort}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet?.name === 'menu' && (
        <ListMenuSheet
          savedWords={savedWords}

          onEdit={() => setIsEditing(true)}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet?.name === 'paste' && <PasteListSheet initialText={sheet.text} onClose={showWholeList} />}
      {sheet?.name === 'customWord' && (
        <CustomWordSheet text={sheet.text} onAddWord={addWord} onClose={showWholeList} />
      )}
    </Screen>
  );
}
