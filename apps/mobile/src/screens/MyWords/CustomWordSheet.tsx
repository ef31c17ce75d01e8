import { createCustomWordId } from '@rootling/domain';
import { Banner, Chip, Column, Row, SectionLabel, Spinner } from '@rootling/ui';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteSheet } from '../../components/words/NoteSheet';
import { useServices } from '../../context/ServicesContext';
import { useSearchIndex } from '../../hooks/useSearchIndex';

interface CustomWordSheetProps {
  text: string;
  onAddWord: (wordId: string, note: string) => void;
  onClose: () => void;
}

/** For typed text that is no word on this device: it suggests lemmas, asks the server, and can save the text with a note. */
export function CustomWordSheet({ text, onAddWord, onClose }: CustomWordSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api, library } = useServices();
  const { word, suggestions } = useSearchIndex().searchIndex.lookUp(text);
  const lemmas = word ? [word.id] : suggestions;

  const lookup = useQuery({
    queryKey: ['dictionary', text],
    async queryFn() {
      const reply = await api.callEndpoint('lookUpWord', { q: text });
      // An editor has added the word since the last update. Once downloaded, it appears as the suggestion.
      if (reply.word) await library.refreshContent();
      return reply;
    },
  });

  function renderHeader(note: string): ReactElement {
    return (
      <>
        {' '}
        {lookup.isPending && <Spinner label={t('common.loading')} />}
        {lookup.isError && <Banner tone="warning" icon="cloud-offline-outline" message={t('myWords.lookupOffline')} />}
        {lookup.isSuccess && !word && <Banner message={t('myWords.noEntry')} />}
        {lemmas.length > 0 && (
          <Column gap="sm">
            <SectionLabel>{t('myWords.didYouMean')}</SectionLabel>
            <Row isWrapping>
              {lemmas.map((lemma) => (
                <Chip key={lemma} onPress={() => onAddWord(lemma, note)}>
                  {lemma}
                </Chip>
              ))}
            </Row>
          </Column>
        )}
      </>
    );
  }

  return <NoteSheet wordId={createCustomWordId(text)} onClose={onClose} renderHeader={renderHeader} />;
}
