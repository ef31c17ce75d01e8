import { getHeadword } from '@rootling/domain';
import { useToast } from '@rootling/ui';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext';
import { speakWord } from '../services/speakWord';
import { useContent } from './useContent';

/** Returns a function that speaks the word. With no voice it calls `onUnavailable`, or by default shows a toast. */
export function useListen(wordId: string, onUnavailable?: () => void): () => void {
  const { t } = useTranslation();
  const services = useServices();
  const showToast = useToast();
  const audioUrl = useContent().catalogue.getWord(wordId)?.audioUrl;
  return useCallback(() => {
    void speakWord(services, getHeadword(wordId), audioUrl).then((hasSpoken) => {
      if (hasSpoken) return;
      if (onUnavailable) onUnavailable();
      else showToast({ message: t('word.noVoice') });
    });
  }, [services, wordId, audioUrl, onUnavailable, showToast, t]);
}
