import { getLiteralSense, listWordForms, localizeText, markWordForms } from '@rootling/domain';
import { Banner, Card, Column, Deferred, SectionLabel, Span, Text } from '@rootling/ui';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContent } from '../../hooks/useContent';
import { useStudy } from '../../hooks/useStudy';
import { PartChips } from '../morphemes/PartChips';
import { PartNotes } from '../morphemes/PartNotes';
import { OriginTimeline } from './OriginTimeline';
import { Relatives } from './Relatives';
import { WordHeading } from './WordHeading';

/** Everything under a headword. Every screen that explains a word uses this one body. */
export function WordBody({ wordId }: { wordId: string }): ReactElement {
  const { t } = useTranslation();
  const { catalogue, language } = useContent();
  const note = useStudy().data.savedWords.get(wordId)?.note;
  const word = catalogue.getWord(wordId);

  if (!word) {
    return (
      <>
        <Text variant="lead" color={note ? 'text' : 'neutral'}>
          {note || t('note.empty')}
        </Text>
        <Banner message={t('word.partsNotAvailable')} />
      </>
    );
  }

  return (
    <>
      <PartChips word={word} />
      <PartNotes word={word} />
      <Column gap="xxs">
        <Text variant="lead">{localizeText(word.definition, language)}</Text>
        {language !== 'en' && <Text color="neutral">{word.definition.en}</Text>}
      </Column>
      <Text face="italic" color="neutral">
        {markWordForms(word.example, listWordForms(word)).map(({ text, isMatch }, index) =>
          isMatch ? (
            <Span key={index} face="bold" color="text">
              {text}
            </Span>
          ) : (
            text
          ),
        )}
      </Text>
      {note ? (
        <Card kind="inset" tone="warning" gap="xs">
          <SectionLabel>{t('note.title')}</SectionLabel>
          <Text>{note}</Text>
        </Card>
      ) : null}
      <Card kind="inset" gap="sm">
        <SectionLabel>{t('word.origin')}</SectionLabel>
        <OriginTimeline word={word} />
        {word.morphemeIds.length > 1 && (
          <Text variant="small" color="neutral">
            {t('word.literally', { sense: getLiteralSense(catalogue, word, language) })}
          </Text>
        )}
        <Text variant="small">{word.story}</Text>
      </Card>
      <Deferred>
        <Relatives word={word} />
      </Deferred>
    </>
  );
}

export function WordCard({ wordId }: { wordId: string }): ReactElement {
  return (
    <Card kind="study">
      <WordHeading wordId={wordId} />
      <WordBody wordId={wordId} />
    </Card>
  );
}
