import { findFamiliarWord, formatMorpheme, listSpellingChanges, removeDuplicates, type Word } from '@rootling/domain';
import { Column, Icon, Row, Text, type IconName, type Tone } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContent } from '../../hooks/useContent';
import { useStudy } from '../../hooks/useStudy';

function PartNote({ icon, tone, text }: { icon: IconName; tone: Tone; text: string }): ReactElement {
  return (
    <Row>
      <Icon name={icon} size={16} color={tone} />
      <Text variant="small" color="neutral">
        {text}
      </Text>
    </Row>
  );
}

/** Explains each changed spelling, and points out the parts that the learner has met in other words. */
export function PartNotes({ word }: { word: Word }): ReactElement | null {
  const { t } = useTranslation();
  const { catalogue } = useContent();
  const { data } = useStudy();

  const spellingNotes = listSpellingChanges(catalogue, word).map((change) =>
    t(`spellingChanges.${change.reason}`, { ...change }),
  );
  const familiarNotes = catalogue.listParts(word).flatMap((part) => {
    const familiarWord = findFamiliarWord(catalogue, data, part.id, word.id);
    return familiarWord ? t('word.knownPart', { part: formatMorpheme(part), word: familiarWord.lemma }) : [];
  });
  if (spellingNotes.length + familiarNotes.length === 0) return null;

  return (
    <Column gap="xs">
      {removeDuplicates(spellingNotes).map((note) => (
        <PartNote key={note} icon="swap-horizontal" tone="neutral" text={note} />
      ))}
      {removeDuplicates(familiarNotes).map((note) => (
        <PartNote key={note} icon="checkmark-circle" tone="success" text={note} />
      ))}
    </Column>
  );
}
