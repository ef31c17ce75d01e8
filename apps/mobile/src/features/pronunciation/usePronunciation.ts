import { MAX_RECORDING_MS } from '@rootling/domain';
import type { EndpointOutput } from '@rootling/domain/contracts';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Android's recorder fails to stop before it has captured any audio. */
const MIN_RECORDING_MS = 400;
/** Allows for the server starting its speech engine. */
const SCORING_TIMEOUT_MS = 40_000;

interface Pronunciation {
  stage: 'idle' | 'recording' | 'scoring';
  result: (EndpointOutput<'scorePronunciation'> & { recordingUri: string }) | undefined;
  error: unknown;
  startRecording: () => void;
  stopRecording: () => void;
}

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

export function usePronunciation(wordId: string): Pronunciation {
  const {
    account,
    microphone: { useRecorder },
    playHaptic,
  } = useServices();
  const recorder = useRecorder();
  const [isRecording, setIsRecording] = useState(false);
  const resolveRelease = useRef<() => void>(undefined);

  const attempt = useMutation({
    async mutationFn(release: Promise<void>) {
      await recorder.startRecording();
      await Promise.all([
        waitForDuration(MIN_RECORDING_MS),
        Promise.race([release, waitForDuration(MAX_RECORDING_MS)]),
      ]);
      const file = await recorder.stopRecording();
      setIsRecording(false);
      const result = await account.callEndpoint(
        'scorePronunciation',
        { wordId },
        { file, timeoutMs: SCORING_TIMEOUT_MS },
      );
      return { ...result, recordingUri: file.uri };
    },
    onSuccess: ({ passed }) => playHaptic(passed ? 'success' : 'error'),
    onError: () => setIsRecording(false),
  });
  useEffect(() => () => resolveRelease.current?.(), []);

  function startRecording(): void {
    if (attempt.isPending) return;
    playHaptic('tap');
    setIsRecording(true);
    attempt.mutate(new Promise((resolve) => (resolveRelease.current = resolve)));
  }

  const busyStage = isRecording ? 'recording' : 'scoring';
  return {
    stage: attempt.isPending ? busyStage : 'idle',
    result: attempt.data,
    error: attempt.error,
    startRecording,
    stopRecording: () => resolveRelease.current?.(),
  };
}
