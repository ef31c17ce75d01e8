import { createCustomWordId, matchWordList, MAX_CUSTOM_WORD_LENGTH, MAX_PASTED_WORDS } from '@rootling/domain';
import {
  Banner,
  Button,
  Chip,
  Column,
  Row,
  SectionLabel,
  Sheet,
  Text,
  TextField,
  VERBATIM_INPUT_PROPS,
} from '@rootling/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContent } from '../../hooks/useContent';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { useStudyStore } from '../../hooks/useStudy';
import { saveWords } from '../../services/study/savedWords';

const MAX_SUGGESTED_ENTRIES = 20;

interface PasteResult {
  addedCount: number;
  matchedCount: number;
  unmatchedEntries: string[];
}

function PasteReport({ initialResult, onClose }: { initialResult: PasteResult; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const store = useStudyStore();
  const { searchIndex } = useSearchIndex();
  const [{ addedCount, matchedCount, unmatchedEntries }, setResult] = useState(initialResult);
  const corrections = unmatchedEntries.slice(0, MAX_SUGGESTED_ENTRIES).flatMap((entry) =>
    searchIndex
      .lookUp(entry)
      .suggestions.slice(0, 1)
      .map((lemma) => ({ entry, lemma })),
  );

  function acceptCorrection(entry: string, lemma: string): void {
    setResult({
      addedCount: addedCount + saveWords(store, [lemma]),
      matchedCount: matchedCount + 1,
      unmatchedEntries: unmatchedEntries.filter((other) => other !== entry),
    });
  }

  function saveAsCustomWords(): void {
    saveWords(
      store,
      unmatchedEntries.filter((entry) => entry.length <= MAX_CUSTOM_WORD_LENGTH).map(createCustomWordId),
    );
    onClose();
  }

  return (
    <>
      <Banner tone={addedCount > 0 ? 'success' : 'action'} message={t('paste.added', { count: addedCount })} />
      {matchedCount > addedCount && (
        <Text color="neutral">{t('paste.alreadySaved', { total: matchedCount - addedCount })}</Text>
      )}
      {unmatchedEntries.length > 0 && (
        <Column gap="sm">
          <SectionLabel>{t('paste.notFound', { total: unmatchedEntries.length })}</SectionLabel>
          <Text selectable>{unmatchedEntries.join(', ')}</Text>
          {corrections.length > 0 && <SectionLabel>{t('myWords.didYouMean')}</SectionLabel>}
          <Row isWrapping>
            {corrections.map(({ entry, lemma }) => (
              <Chip key={entry} onPress={() => acceptCorrection(entry, lemma)}>{`${lemma} (${entry})`}</Chip>
            ))}
          </Row>
          <Button kind="secondary" label={t('paste.saveAsCustom')} onPress={saveAsCustomWords} />
        </Column>
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}

export function PasteListSheet({ initialText, onClose }: { initialText: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const store = useStudyStore();
  const { catalogue } = useContent();
  const [text, setText] = useState(initialText);
  const [isTooLong, setIsTooLong] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [result, setResult] = useState<PasteResult>();
  const hasUnsavedText = !result && text.trim() !== '';

  function addWords(): void {
    const match = matchWordList(catalogue, text);
    setIsTooLong(match.isTooLong);
    if (!match.isTooLong)
      setResult({
        addedCount: saveWords(store, match.wordIds),
        matchedCount: match.wordIds.length,
        unmatchedEntries: match.unmatchedEntries,
      });
  }

  return (
    <Sheet
      title={t('paste.title')}
      closeLabel={t('common.close')}
      onClose={hasUnsavedText ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {result ? (
        <PasteReport initialResult={result} onClose={onClose} />
      ) : (
        <>
          {isConfirmingDiscard && (
            <Banner
              tone="warning"
              message={t('paste.unsaved')}
              action={{ label: t('paste.discard'), onPress: onClose }}
            />
          )}
          <TextField
            {...VERBATIM_INPUT_PROPS}
            label={t('paste.field')}
            hint={t('paste.help')}
            error={isTooLong ? t('paste.tooLong', { max: MAX_PASTED_WORDS }) : undefined}
            multiline
            autoFocus
            value={text}
            onChangeText={setText}
          />
          <Button label={t('paste.add')} isDisabled={!hasUnsavedText} onPress={addWords} />
        </>
      )}
    </Sheet>
  );
}
