import type { Catalogue, Word } from '@rootling/domain';
import { Span } from '@rootling/ui';
import type { ReactNode } from 'react';

interface ColoredLemmaProps {
  catalogue: Catalogue;
  word: Word;
  /** Marks only these morphemes. By default every part has its kind's colour. */
  markedIds?: readonly string[];
}

/** The runs of a lemma, to be placed inside a `Text`. */
export function ColoredLemma({ catalogue, word, markedIds = word.morphemeIds }: ColoredLemmaProps): ReactNode {
  return word.segments.map(({ text, morphemeId }, index) => {
    if (!morphemeId || !markedIds.includes(morphemeId)) return text;
    return (
      <Span key={index} face="bold" color={catalogue.getMorpheme(morphemeId)?.kind}>
        {text}
      </Span>
    );
  });
}
