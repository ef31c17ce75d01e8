import { isCustomWordId } from '@rootling/domain';
import { Button, Deferred, Screen, ScrollContent } from '@rootling/ui';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { NotFoundScreen } from '../../components/common/NotFoundScreen';
import { NoteSheet } from '../../components/words/NoteSheet';
import { WordActions } from '../../components/words/WordActions';
import { WordCard } from '../../components/words/WordBody';
import type { ScreenProps } from '../../constants/routes';
import { useContent } from '../../hooks/useContent';
import { useStudy } from '../../hooks/useStudy';
import { WordHistory } from './WordHistory';

export function WordScreen({ route }: ScreenProps<'Word'>): ReactElement {
  const { t } = useTranslation();
  const { wordId } = route.params;
  const { catalogue } = useContent();
  const { data } = useStudy();
  const [isEditingNote, setIsEditingNote] = useState(false);
  // Fixed on opening, so that the page stays while deleting a custom word can still be undone.
  const [isCustomWord] = useState(isCustomWordId(wordId) && data.savedWords.has(wordId));

  if (!catalogue.getWord(wordId) && !isCustomWord) return <NotFoundScreen />;
  return (
    <Screen header={<StackHeader />} footer={<WordActions wordId={wordId} />}>
      <ScrollContent>
        <WordCard wordId={wordId} />
        <Deferred>
          <Button
            kind="text"
            icon="create-outline"
            label={t(data.savedWords.get(wordId)?.note ? 'note.edit' : 'note.add')}
            onPress={() => setIsEditingNote(true)}
          />
          {data.cards.has(wordId) && <WordHistory wordId={wordId} />}
        </Deferred>
      </ScrollContent>
      {isEditingNote && <NoteSheet wordId={wordId} onClose={() => setIsEditingNote(false)} />}
    </Screen>
  );
}
