import { getLiteralSense, type Morpheme, type Word } from '@rootling/domain';
import { Card, Column, SectionLabel, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MorphemeCard } from '../../components/morphemes/MorphemeCard';
import { PartChips } from '../../components/morphemes/PartChips';
import { ColoredLemma } from '../../components/words/ColoredLemma';
import { WordHeading } from '../../components/words/WordHeading';
import { useContent } from '../../hooks/useContent';

const MAX_FAMILIAR_EXAMPLES = 3;

function FamilyPreview({
  title,
  words,
  rootId,
}: {
  title: string;
  words: Word[];
  rootId: string;
}): ReactElement | null {
  const { catalogue, language } = useContent();
  if (words.length === 0) return null;
  return (
    <Card>
      <SectionLabel>{title}</SectionLabel>
      {words.map((word) => (
        <Column key={word.id} gap="none">
          <Text variant="heading">
            <ColoredLemma catalogue={catalogue} word={word} markedIds={[rootId]} />
          </Text>
          <Text variant="small" color="neutral">
            {getLiteralSense(catalogue, word, language)}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

export function RootIntroduction({ root, batchWordIds }: { root: Morpheme; batchWordIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const family = useContent().catalogue.listFamily(root.id);
  return (
    <>
      <Text variant="title" role="heading">
        {t('learn.newRoot')}
      </Text>
      <MorphemeCard morpheme={root} />
      <FamilyPreview
        title={t('learn.comingUp')}
        words={family.filter((word) => batchWordIds.includes(word.id))}
        rootId={root.id}
      />
      <FamilyPreview
        title={t('learn.alsoIn')}
        words={family.filter((word) => !batchWordIds.includes(word.id)).slice(0, MAX_FAMILIAR_EXAMPLES)}
        rootId={root.id}
      />
    </>
  );
}

export function WorkItOut({ wordId }: { wordId: string }): ReactElement {
  const { t } = useTranslation();
  const word = useContent().catalogue.getWord(wordId);
  return (
    <>
      <Text variant="title" role="heading">
        {t('learn.workItOut')}
      </Text>
      <Text color="neutral">{t('learn.workItOutHelp')}</Text>
      <Card kind="study">
        <WordHeading wordId={wordId} />
        {word && <PartChips word={word} />}
      </Card>
    </>
  );
}
