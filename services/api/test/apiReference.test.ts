import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { renderApiReference } from '../scripts/renderApiReference';

test('docs/api.md matches the contracts; `npm run docs:api` updates it', () => {
  expect(readFileSync(new URL('../../../docs/api.md', import.meta.url), 'utf8')).toBe(renderApiReference());
});
