import { getHeadword, MAX_NOTE_LENGTH } from '@rootling/domain';
import { Button, Sheet, TextField } from '@rootling/ui';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStudyStore } from '../../hooks/useStudy';
import { saveNote } from '../../services/study/savedWords';

interface NoteSheetProps {
  wordId: string;
  onClose: () => void;
  /** Shown above the field. It gets the text typed so far. */
  renderHeader?: (note: string) => ReactNode;
}

/** Edits a word's note. Closing the sheet in any way keeps what was typed. */
export function NoteSheet({ wordId, onClose, renderHeader }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  const store = useStudyStore();
  const [initialNote] = useState(store.data.savedWords.get(wordId)?.note ?? '');
  const [note, setNote] = useState(initialNote);

  function saveAndClose(): void {
    saveNote(store, wordId, note);
    onClose();
  }

  return (
    <Sheet
      title={getHeadword(wordId)}
      closeLabel={t('common.close')}
      onClose={note === initialNote ? onClose : saveAndClose}
    >
      {renderHeader?.(note)}
      <TextField
        label={t('note.title')}
        placeholder={t('note.placeholder')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        hint={`${note.length} / ${MAX_NOTE_LENGTH}`}
        value={note}
        onChangeText={setNote}
      />
      <Button label={t('common.save')} onPress={saveAndClose} />
    </Sheet>
  );
}
