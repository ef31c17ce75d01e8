import { writeFileSync } from 'node:fs';
import { renderApiReference } from './renderApiReference';

writeFileSync(new URL('../../../docs/api.md', import.meta.url), renderApiReference());
