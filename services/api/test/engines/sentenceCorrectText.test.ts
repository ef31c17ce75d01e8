import { describe, expect, it } from 'vitest';
import findProblems from '../../src/engines/sentence/findProblems';

// Each of these resembles an error that a rule looks for.
const CORRECT_SENTENCES = [
  'If I were you, I would go.',
  'I suggest that he go home.',
  'Does your sister like tea?',
  'Let it go.',
  'I went there yesterday.',
  'My brother plays drums.',
  'The bus stop is near my house.',
  'Reading books is fun.',
  'Ten years is a long time.',
  'The team are playing well.',
  'She has many friends.',
  'He goes to school by bus.',
  'I lost my car keys.',
  'We are best friends.',
  'She lives in the Netherlands.',
  'I think he left yesterday.',
  'I remember meeting him last year.',
  'I have been ill since last week.',
  "It's been raining since Monday.",
  'I wonder if it will rain.',
  'All I do is work.',
  'Do all you can to help.',
  'The cat lay in the sun.',
  'They have a five-year-old son.',
  'This works well.',
  'It depends to some extent on the weather.',
  'We met on the morning of the exam.',
  'Look it up in the dictionary.',
  'More young people are voting.',
  'When you arrive, can you call me?',
];

describe('correct sentences', () => {
  it.each(CORRECT_SENTENCES)('finds nothing in "%s"', async (text) => {
    expect(await findProblems(text)).toEqual([]);
  });
});
