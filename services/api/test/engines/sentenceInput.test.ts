import { describe, expect, it } from 'vitest';
import findProblems from '../../src/engines/sentence/findProblems';

async function applyFixes(text: string): Promise<string> {
  const problems = await findProblems(text);
  return problems.reduceRight(
    (fixedText, { start, end, replacement }) => fixedText.slice(0, start) + replacement + fixedText.slice(end),
    text,
  );
}

describe('offsets', () => {
  it.each([
    ['emoji', '😀👨‍👩‍👧 He have a apple.', '😀👨‍👩‍👧 He has an apple.'],
    ['a curly apostrophe', 'She don’t like it.', 'She doesn’t like it.'],
    ['an error in the second half of a contraction', "There's many people.", 'There are many people.'],
    ['double spaces', 'My brother  have two  cat.', 'My brother  has two  cats.'],
    ['leading spaces', '  He is teacher.', '  He is a teacher.'],
    ['no capital or full stop', 'he is teacher', 'he is a teacher'],
    ['several sentences', 'She go home.\nThey is here.', 'She goes home.\nThey are here.'],
  ])('are correct with %s', async (_description, text, expected) => {
    expect(await applyFixes(text)).toBe(expected);
  });

  it('does not mark a space alone', async () => {
    expect(await findProblems('Yes , I do.')).toEqual([]);
  });

  it('reports once an error that several rules find', async () => {
    expect(await findProblems('Yesterday she go home.')).toEqual([
      { start: 14, end: 16, ruleId: 'past_tense', replacement: 'went' },
    ]);
  });
});

describe('spelling', () => {
  it.each([
    ['British spellings', 'My favourite colour is grey.'],
    ['American spellings', 'My favorite color is gray.'],
    ['unknown names', 'My name is Huong and I live in Daegu.'],
    ['a name that is also an acronym', 'Sam is here.'],
  ])('accepts %s', async (_description, text) => {
    expect(await findProblems(text)).toEqual([]);
  });

  it('offers no fix for a short word with no close suggestion', async () => {
    expect(await findProblems('I lik tea.')).toEqual([{ start: 2, end: 5, ruleId: 'spelling', replacement: null }]);
  });

  it('marks an overlong word as misspelled', async () => {
    expect(await findProblems(`It is ${'abcdefghij'.repeat(29)}`)).toEqual([
      { start: 6, end: 296, ruleId: 'spelling', replacement: null },
    ]);
  });
});

describe('language', () => {
  it.each([
    'これはペンです。',
    'Я люблю читать книги.',
    'Me gusta mucho la comida de mi madre.',
    'Je suis étudiant.',
    'Ich habe einen Hund.',
    'Tôi thích học tiếng Anh.',
    'Saya suka makan nasi goreng.',
    'Dzisiaj jest bardzo ładna pogoda.',
  ])('rejects "%s"', async (text) => {
    await expect(findProblems(text)).rejects.toMatchObject({ code: 'not_english' });
  });

  it.each(['helo', 'me lik skool becaus frends', 'I like 寿司 very much.', 'Los Angeles', '12345', ''])(
    'checks "%s"',
    async (text) => {
      await expect(findProblems(text)).resolves.toBeInstanceOf(Array);
    },
  );
});

it('does not report a space inside a contraction', async () => {
  expect(await findProblems("I do n't think that it 's late.")).toEqual([]);
});
