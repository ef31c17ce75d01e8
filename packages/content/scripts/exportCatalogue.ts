import { loadCatalogue } from '../src';

const { words, morphemes } = loadCatalogue();
process.stdout.write(`${JSON.stringify({ words, morphemes })}\n`);
