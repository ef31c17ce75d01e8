import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import type { Speaker } from '../services/interfaces';

/** A browser without voices never answers the request for them. */
const VOICE_LIST_TIMEOUT_MS = 1500;
const START_TIMEOUT_MS = 6000;
/** On Android, expo-speech passes this to `Locale(language)`, which takes no region. */
const SPEECH_LANGUAGE = Platform.OS === 'android' ? 'en' : 'en-US';

function resolveWithin(timeoutMs: number, outcome: Promise<boolean>): Promise<boolean> {
  return Promise.race([outcome, new Promise<boolean>((resolve) => setTimeout(() => resolve(false), timeoutMs))]);
}

export function createSpeaker(): Speaker {
  let hasEnglishVoice = false;
  let voiceCheck: Promise<boolean> | undefined;
  let player: AudioPlayer | undefined;
  /** Settles the sound that is still starting, so that its caller does not fall back to another voice. */
  let settlePendingSound: ((hasStarted: boolean) => void) | undefined;

  async function checkVoices(): Promise<boolean> {
    const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    hasEnglishVoice = voices.some((voice) => voice.language.startsWith('en'));
    // The learner may install a voice later.
    if (!hasEnglishVoice) voiceCheck = undefined;
    return hasEnglishVoice;
  }

  function startSound(start: (settle: (hasStarted: boolean) => void) => void): Promise<boolean> {
    settlePendingSound?.(true);
    player?.pause();
    player?.release();
    player = undefined;
    if (hasEnglishVoice) void Speech.stop();
    return resolveWithin(
      START_TIMEOUT_MS,
      new Promise((settle) => {
        settlePendingSound = settle;
        start(settle);
      }),
    );
  }

  return {
    async speakText(text) {
      await (voiceCheck ??= resolveWithin(VOICE_LIST_TIMEOUT_MS, checkVoices()));
      if (!hasEnglishVoice) return false;
      return startSound((settle) =>
        Speech.speak(text, {
          language: SPEECH_LANGUAGE,
          rate: 0.9,
          onStart: () => settle(true),
          onError: () => settle(false),
        }),
      );
    },

    async playAudio(url) {
      await setAudioModeAsync({ playsInSilentMode: true, allowsRecording: false });
      return startSound((settle) => {
        // Otherwise iOS ends the audio session after the clip, which would cut a recording that has just begun.
        const loadingPlayer = createAudioPlayer(url, { keepAudioSessionActive: true });
        player = loadingPlayer;
        const subscription = loadingPlayer.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
          if (player !== loadingPlayer || (!isLoaded && !error)) return;
          subscription.remove();
          if (!error) loadingPlayer.play();
          settle(!error);
        });
      });
    },
  };
}
