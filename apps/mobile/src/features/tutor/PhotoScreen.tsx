import { hasMetWord } from '@rootling/domain';
import type { EndpointOutput } from '@rootling/domain/contracts';
import { Button, EmptyState, Screen, ScrollContent, SectionLabel, Tag, Text, useToast } from '@rootling/ui';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { WordRow } from '../../components/words/WordRow';
import type { ScreenProps } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { useContent } from '../../hooks/useContent';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStudy, useStudySettings, useStudyStore } from '../../hooks/useStudy';
import type { CropArea } from '../../services/interfaces';
import { saveWords } from '../../services/study/savedWords';
import { AiStatus } from './AiStatus';
import { PhotoCropper } from './PhotoCropper';
import { AI_TIMEOUT_MS, useAiRequests } from './useAiRequests';

function PhotoResult({ reply }: { reply: EndpointOutput<'createPhotoQuestions'> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const store = useStudyStore();
  const { data } = useStudy();
  const { catalogue } = useContent();
  // A newer server can know words that this release of the app cannot show.
  const words = reply.words.filter((wordId) => catalogue.getWord(wordId));
  const questions = reply.questions.filter(({ wordId }) => words.includes(wordId));
  const header = <StackHeader title={t('photo.title')} />;
  const newWordIds = words.filter((wordId) => !hasMetWord(data, wordId) && !data.savedWords.has(wordId));

  if (questions.length === 0) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <EmptyState
            icon="image-outline"
            tone="warning"
            title={t('photo.noEnglish')}
            message={t('photo.noEnglishHelp')}
          >
            <Button label={t('common.retry')} onPress={() => navigation.goBack()} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        label={t('photo.play', { count: questions.length })}
        onPress={() => navigation.push('Quiz', { photoQuestions: questions, isPractice: true })}
      />
      {newWordIds.length > 0 && (
        <Button
          kind="secondary"
          label={t('photo.save', { count: newWordIds.length })}
          onPress={() =>
            showToast({ message: t('paste.added', { count: saveWords(store, newWordIds) }), tone: 'success' })
          }
        />
      )}
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        <SectionLabel role="heading">{t('photo.wordsFound')}</SectionLabel>
        {words.map((wordId) => (
          <WordRow
            key={wordId}
            wordId={wordId}
            trailing={data.savedWords.has(wordId) && <Tag label={t('word.saved')} />}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}

export function PhotoScreen({ route: { params: photo } }: ScreenProps<'Photo'>): ReactElement {
  const { t } = useTranslation();
  const { account, photos } = useServices();
  const { displayLang } = useStudySettings();
  const { runRequest, remainingCount } = useAiRequests();
  const [area, setArea] = useState<CropArea>({ left: 0, top: 0, right: 1, bottom: 1 });
  const request = useMutation({
    mutationFn: () =>
      runRequest(async () =>
        account.callEndpoint(
          'createPhotoQuestions',
          { lang: displayLang },
          { file: await photos.prepareUpload(photo, area), timeoutMs: AI_TIMEOUT_MS },
        ),
      ),
  });

  if (request.data) return <PhotoResult reply={request.data} />;
  const footer = (
    <>
      <AiStatus error={request.error} />
      <Button
        label={t('photo.makeQuestions')}
        isDisabled={remainingCount === 0}
        isLoading={request.isPending}
        onPress={() => request.mutate()}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title={t('photo.title')} />} footer={footer}>
      <ScrollContent>
        <Text color="neutral" isCentered>
          {t('photo.cropHelp')}
        </Text>
        <PhotoCropper photo={photo} area={area} onChange={setArea} />
      </ScrollContent>
    </Screen>
  );
}
