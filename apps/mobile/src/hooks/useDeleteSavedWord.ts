import { getHeadword } from '@rootling/domain';
import { useToast } from '@rootling/ui';
import { useTranslation } from 'react-i18next';
import { deleteSavedWord } from '../services/study/savedWords';
import { useStudyStore } from './useStudy';

/** Returns a function that deletes a word from the list and offers to undo that. */
export function useDeleteSavedWord(): (wordId: string) => void {
  const { t } = useTranslation();
  const store = useStudyStore();
  const showToast = useToast();
  return (wordId) => {
    const undo = deleteSavedWord(store, wordId);
    showToast({
      message: t('myWords.deleted', { word: getHeadword(wordId) }),
      action: { label: t('common.undo'), onPress: undo },
    });
  };
}
