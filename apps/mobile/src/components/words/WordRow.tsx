import { getHeadword, localizeText } from '@rootling/domain';
import { Column, OutlinedRow, Row, Text } from '@rootling/ui';
import type { ReactElement, ReactNode } from 'react';
import { useContent } from '../../hooks/useContent';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { ColoredLemma } from './ColoredLemma';

interface WordRowProps {
  wordId: string;
  note?: string;
  /** Marks only this morpheme instead of colouring every part. */
  markedId?: string;
  /** A tag or icon opposite the headword. */
  trailing?: ReactNode;
  /** Replaces the default, which opens the word's page. */
  onPress?: () => void;
}

export function WordRow({ wordId, note, markedId, trailing, onPress }: WordRowProps): ReactElement {
  const { catalogue, language } = useContent();
  const navigation = useStackNavigation();
  const word = catalogue.getWord(wordId);
  return (
    <OutlinedRow onPress={onPress ?? (() => navigation.push('Word', { wordId }))}>
      <Column gap="xxs" isFlexible>
        <Row justify="space-between" gap="xs" isWrapping>
          <Text variant="heading">
            {word ? (
              <ColoredLemma catalogue={catalogue} word={word} markedIds={markedId ? [markedId] : undefined} />
            ) : (
              getHeadword(wordId)
            )}
          </Text>
          {trailing}
        </Row>
        {word && (
          <Text variant="small" color="neutral" numberOfLines={2}>
            {localizeText(word.definition, language)}
          </Text>
        )}
        {note ? (
          <Text variant="small" face="italic" color="neutral" numberOfLines={2}>
            {note}
          </Text>
        ) : null}
      </Column>
    </OutlinedRow>
  );
}
