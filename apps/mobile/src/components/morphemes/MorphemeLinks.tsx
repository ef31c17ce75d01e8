import { formatMorpheme, getShortMeaning, type Morpheme } from '@rootling/domain';
import { Chip, Column, Row, SectionLabel, Span } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useContent } from '../../hooks/useContent';
import { useStackNavigation } from '../../hooks/useStackNavigation';

/** Renders nothing for an empty list. */
export function MorphemeLinks({
  title,
  morphemes,
}: {
  title: string;
  morphemes: readonly Morpheme[];
}): ReactElement | null {
  const { language } = useContent();
  const navigation = useStackNavigation();
  if (morphemes.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionLabel>{title}</SectionLabel>
      <Row isWrapping>
        {morphemes.map((morpheme) => {
          const form = formatMorpheme(morpheme);
          const meaning = getShortMeaning(morpheme, language);
          return (
            <Chip key={morpheme.id} onPress={() => navigation.push('Morpheme', { morphemeId: morpheme.id })}>
              <Span face="bold" color={morpheme.kind}>
                {form}
              </Span>
              {meaning !== form && ` ${meaning}`}
            </Chip>
          );
        })}
      </Row>
    </Column>
  );
}
