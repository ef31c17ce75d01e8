import {
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import type { Microphone, Recorder } from '../services/interfaces';

function useRecorder(): Recorder {
  // This preset is AAC on iOS and Android. The low-quality one is AMR on Android, which the server does not decode.
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  return {
    async startRecording() {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
    },

    async stopRecording() {
      try {
        await recorder.stop();
      } finally {
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      }
      if (!recorder.uri) throw new Error('The recorder produced no file');
      return { uri: recorder.uri, mimeType: 'audio/mp4' };
    },
  };
}

export const microphone: Microphone = {
  hasPermission: async () => (await getRecordingPermissionsAsync()).granted,
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  useRecorder,
};
