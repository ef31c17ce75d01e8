import { Readable } from 'node:stream';
import { decodeChunked, type AudioData } from '@audio/decode';
import resample from '@audio/resample-polyphase';
import { ApiError } from '@rootling/domain';

/** The rate of the acoustic model. */
export const SAMPLE_RATE = 16_000;

/** The app stops at 5 s, but recorders overrun and encoders add padding. */
const MAX_DURATION_SECONDS = 8;
const MIN_SOURCE_SAMPLE_RATE = 8000;
const MAX_SOURCE_SAMPLE_RATE = 192_000;
/** `MAX_DURATION_SECONDS` of the shortest frames in use, which last 10 ms. */
const MAX_MP4_FRAME_COUNT = MAX_DURATION_SECONDS * 100;
const CHUNK_SIZE_BYTES = 4096;

/** Matched against the first bytes, read as Latin-1. MIME types mislead: Chromium's `audio/mp4` holds Opus. */
const CONTAINERS = [
  { format: 'wav', signature: /^RIFF.{4}WAVE/s },
  { format: 'm4a', signature: /^.{4}ftyp/s },
  { format: 'webm', signature: /^.\x45\xdf\xa3/s },
  { format: 'opus', signature: /^OggS/ },
  { format: 'aac', signature: /^\xff[\xf0\xf1\xf8\xf9]/ },
] as const;

/** Returns mono samples at `SAMPLE_RATE`. */
export async function decodeRecording(audio: Uint8Array): Promise<Float32Array> {
  const chunks = await decodeChunks(Buffer.from(audio)).catch((error: unknown) => {
    throw error instanceof ApiError ? error : createInvalidAudioError();
  });
  const sampleRate = chunks[0]?.sampleRate ?? 0;
  if (sampleRate < MIN_SOURCE_SAMPLE_RATE || sampleRate > MAX_SOURCE_SAMPLE_RATE) throw createInvalidAudioError();
  const samples = Float32Array.from(chunks.flatMap(mixChannels));
  if (!samples.every(Number.isFinite)) throw createInvalidAudioError();
  return resample(samples, { from: sampleRate, to: SAMPLE_RATE });
}

/** Decodes piece by piece, because a small file can hold hours of audio. */
async function decodeChunks(file: Buffer): Promise<AudioData[]> {
  const header = file.toString('latin1', 0, 12);
  const format = CONTAINERS.find(({ signature }) => signature.test(header))?.format;
  if (!format) throw createInvalidAudioError();
  // An MP4 file with its index at the end is decoded in one piece, so the loop's check would come too late.
  if (format === 'm4a' && readMp4FrameCount(file) > MAX_MP4_FRAME_COUNT) throw createTooLongError();

  const chunks: AudioData[] = [];
  let durationSeconds = 0;
  for await (const chunk of decodeChunked(Readable.from(splitFile(file)), format)) {
    durationSeconds += (chunk.channelData[0]?.length ?? 0) / chunk.sampleRate;
    if (durationSeconds > MAX_DURATION_SECONDS) throw createTooLongError();
    chunks.push(chunk);
  }
  return chunks;
}

function* splitFile(file: Buffer): Generator<Uint8Array> {
  for (let offset = 0; offset < file.length; offset += CHUNK_SIZE_BYTES) {
    yield new Uint8Array(file.subarray(offset, offset + CHUNK_SIZE_BYTES));
  }
}

/** In the sample size box, the count follows the type, the flags and the default size, of 4 bytes each. */
function readMp4FrameCount(file: Buffer): number {
  const boxOffset = file.lastIndexOf('stsz');
  return boxOffset < 0 ? 0 : file.readUInt32BE(boxOffset + 12);
}

function mixChannels({ channelData }: AudioData): number[] {
  return Array.from(
    channelData[0] ?? [],
    (_, index) => channelData.reduce((sum, channel) => sum + (channel[index] ?? 0), 0) / channelData.length,
  );
}

function createInvalidAudioError(): ApiError {
  return new ApiError('invalid_audio', 'The recording is not valid AAC, Opus or WAV audio.');
}

function createTooLongError(): ApiError {
  return new ApiError('too_large', `The recording is longer than ${MAX_DURATION_SECONDS} s.`);
}
