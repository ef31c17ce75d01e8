import type { GrayImage } from './decodePhoto';

const MAX_INK_LEVEL = 160;
const MAX_POINT_COUNT = 50_000;
const BIN_SIZE_PIXELS = 4;

interface Point {
  x: number;
  y: number;
}

/**
 * Returns the clockwise angle, from -45 to 45 degrees, between the lines of text and the nearest axis.
 * Tesseract's own correction is unreliable beyond about 10 degrees, and for short lines.
 */
export function estimateSkewDegrees(image: GrayImage): number {
  const points = sampleInkPoints(image);
  const sharpnessByAngle = Array.from({ length: 180 }, (_, degrees) =>
    measureProfileSharpness(points, degrees, image.width + image.height),
  );
  const lineAngle = sharpnessByAngle.indexOf(Math.max(...sharpnessByAngle));
  return lineAngle - 90 * Math.round(lineAngle / 90);
}

function sampleInkPoints({ pixels, width }: GrayImage): Point[] {
  const inkIndexes: number[] = [];
  pixels.forEach((level, index) => {
    if (level <= MAX_INK_LEVEL) inkIndexes.push(index);
  });
  const stride = Math.ceil(inkIndexes.length / MAX_POINT_COUNT);
  return inkIndexes
    .filter((_, inkIndex) => inkIndex % stride === 0)
    .map((index) => ({ x: index % width, y: Math.floor(index / width) }));
}

/** Projected along the lines of text, the ink falls into bands with steep edges. */
function measureProfileSharpness(points: readonly Point[], degrees: number, maxOffset: number): number {
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const profile = new Int32Array(Math.ceil((2 * maxOffset) / BIN_SIZE_PIXELS));
  for (const { x, y } of points) {
    const bin = Math.floor((maxOffset + y * cosine - x * sine) / BIN_SIZE_PIXELS);
    profile[bin] = (profile[bin] ?? 0) + 1;
  }
  return profile.reduce((sum, count, bin) => sum + (count - (profile[bin - 1] ?? 0)) ** 2, 0);
}
