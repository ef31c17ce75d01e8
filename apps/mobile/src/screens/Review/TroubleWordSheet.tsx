import { findFamiliarWord, formatMorpheme, getShortMeaning } from '@rootling/domain';
import { Banner, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteSheet } from '../../components/words/NoteSheet';
import { useContent } from '../../hooks/useContent';
import { useStudy } from '../../hooks/useStudy';

/** Help for a word that keeps being forgotten: a relative that the learner knows, and a field for a note. */
export function TroubleWordSheet({ wordId, onClose }: { wordId: string; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { catalogue, language } = useContent();
  const { data } = useStudy();
  const word = catalogue.getWord(wordId);
  const [hint] = (word ? catalogue.listRoots(word) : []).flatMap((root) => {
    const relative = findFamiliarWord(catalogue, data, root.id, wordId);
    return relative
      ? t('review.troubleRelative', {
          word: relative.lemma,
          part: formatMorpheme(root),
          meaning: getShortMeaning(root, language),
        })
      : [];
  });
  function renderHeader(): ReactElement {
    return (
      <>
        {' '}
        <Text>{t('review.troubleHelp')}</Text>
        {hint ? <Banner icon="bulb-outline" message={hint} /> : null}
      </>
    );
  }

  return <NoteSheet wordId={wordId} onClose={onClose} renderHeader={renderHeader} />;
}
