import { SAMPLE_RATE } from '../../src/engines/pronunciation/decodeRecording';

const HEADER_SIZE_BYTES = 44;

export function generateSamples(durationSeconds: number, getSample: (seconds: number) => number): number[] {
  return Array.from({ length: durationSeconds * SAMPLE_RATE }, (_, index) => getSample(index / SAMPLE_RATE));
}

/** Encodes `samples`, from -1 to 1, as mono 16-bit PCM. */
export function encodeWav(samples: readonly number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples, (sample) => sample * 32_767).buffer);
  const header = Buffer.alloc(HEADER_SIZE_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(HEADER_SIZE_BYTES - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}
