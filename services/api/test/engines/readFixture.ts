import { readFileSync } from 'node:fs';

/** The recordings are spoken by Flite's `rms` voice. The pages are rendered text, 1200 x 900 pixels. */
export function readFixture(fileName: string): Buffer {
  return readFileSync(new URL(`../fixtures/${fileName}`, import.meta.url));
}
