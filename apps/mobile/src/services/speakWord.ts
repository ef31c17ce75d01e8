import type { Adapters } from './interfaces';

/** Tries an editor's recording, the device's voice, then the server's. Resolves to false when none is available. */
export async function speakWord(
  { speaker, api }: Pick<Adapters, 'speaker' | 'api'>,
  text: string,
  audioUrl?: string,
): Promise<boolean> {
  if (audioUrl && (await speaker.playAudio(audioUrl))) return true;
  if (await speaker.speakText(text)) return true;
  const health = await api.callEndpoint('getHealth', {}).catch(() => undefined);
  return health?.hasVoice === true && speaker.playAudio(api.getSpeechUrl(text));
}
