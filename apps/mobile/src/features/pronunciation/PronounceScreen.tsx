import {
  Banner,
  Button,
  Card,
  Column,
  createThemedStyles,
  EmptyState,
  Icon,
  Row,
  Screen,
  ScrollContent,
  shadows,
  sizes,
  Text,
  Touchable,
} from '@rootling/ui';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '../../components/common/Headers';
import { ScoreCard } from '../../components/common/ScoreCard';
import { ErrorBanner, LoadingState } from '../../components/common/States';
import { WordHeading } from '../../components/words/WordHeading';
import type { ScreenProps } from '../../constants/routes';
import { useServices } from '../../context/ServicesContext';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useListen } from '../../hooks/useListen';
import { useObservable } from '../../hooks/useObservable';
import { usePronunciation } from './usePronunciation';

function RecordingPanel({ header, wordId }: { header: ReactNode; wordId: string }): ReactElement {
  const { t } = useTranslation();
  const { speaker, isOnline } = useServices();
  const styles = useStyles();
  const listen = useListen(wordId);
  const { stage, result, error, startRecording, stopRecording } = usePronunciation(wordId);

  const recordButton = (
    <Column align="center">
      <Text color="neutral" isCentered aria-live="polite">
        {t(stage === 'recording' ? 'pronounce.listening' : 'pronounce.help')}
      </Text>
      {/* With a long-press handler, a browser does not open its context menu during the hold. */}
      <Touchable
        aria-label={t('pronounce.hold')}
        onPressIn={startRecording}
        onPressOut={stopRecording}
        onLongPress={() => undefined}
        style={[styles.recordButton, stage === 'recording' && styles.recording]}
      >
        <Icon name="mic" size={34} color="onAction" />
      </Touchable>
    </Column>
  );
  const offlineBanner = <Banner tone="warning" icon="cloud-offline-outline" message={t('errors.offline')} />;

  return (
    <Screen header={header} footer={useObservable(isOnline) ? recordButton : offlineBanner}>
      <ScrollContent>
        <Card kind="study">
          <WordHeading wordId={wordId} />
        </Card>
        {stage === 'scoring' && <LoadingState />}
        <ErrorBanner error={error} />
        {result?.heard === '' && <Banner tone="warning" icon="mic-off-outline" message={t('pronounce.nothingHeard')} />}
        {result && result.heard !== '' && (
          <>
            <ScoreCard
              title={t(result.passed ? 'pronounce.passed' : 'pronounce.retry')}
              score={String(result.score)}
              detail={t('pronounce.heard', { words: result.heard })}
              tone={result.passed ? 'success' : 'warning'}
            />
            <Row isWrapping>
              <Button
                kind="secondary"
                isCompact
                isFlexible
                icon="play"
                label={t('pronounce.playOwn')}
                onPress={() => void speaker.playAudio(result.recordingUri)}
              />
              <Button
                kind="secondary"
                isCompact
                isFlexible
                icon="volume-high"
                label={t('pronounce.playModel')}
                onPress={listen}
              />
            </Row>
            <Text variant="caption" color="neutral" isCentered>
              {t('pronounce.limit')}
            </Text>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}

export function PronounceScreen({ route }: ScreenProps<'Pronounce'>): ReactElement {
  const { t } = useTranslation();
  const { microphone, openSystemSettings } = useServices();
  const [hasPermission, setHasPermission] = useState<boolean>();
  useEffect(() => void microphone.requestPermission().then(setHasPermission), [microphone]);
  useForegroundEffect(() => void microphone.hasPermission().then(setHasPermission));

  const header = <StackHeader title={t('pronounce.title')} />;
  if (hasPermission) return <RecordingPanel header={header} wordId={route.params.wordId} />;
  return (
    <Screen header={header}>
      <ScrollContent>
        {hasPermission === undefined ? (
          <LoadingState />
        ) : (
          <EmptyState
            icon="mic-off-outline"
            tone="warning"
            title={t('pronounce.deniedTitle')}
            message={t('pronounce.deniedMessage')}
          >
            {openSystemSettings ? (
              <Button label={t('common.openSettings')} onPress={openSystemSettings} />
            ) : (
              <Banner icon="settings-outline" message={t('pronounce.browserSteps')} />
            )}
            <Button
              kind="secondary"
              label={t('common.retry')}
              onPress={() => void microphone.requestPermission().then(setHasPermission)}
            />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  recordButton: {
    width: sizes.disc,
    height: sizes.disc,
    borderRadius: sizes.disc / 2,
    alignItems: 'center',
    userSelect: 'none',
    backgroundColor: tones.action.text,
    boxShadow: shadows.floating,
  },
  recording: { backgroundColor: tones.danger.text, transform: [{ scale: 1.15 }] },
}));
