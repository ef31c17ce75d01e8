// These functions only map source text to fields. `validateCatalogue` then checks every value, enumerations included.
import {
  getFirstGloss,
  GLOSS_LANGUAGES,
  LANGUAGES,
  type GlossLanguage,
  type GrammarItem,
  type GrammarTopic,
  type LocalizedText,
  type Morpheme,
  type MorphemeKind,
  type OriginLanguage,
  type OriginStep,
  type PartOfSpeech,
  type Segment,
  type Word,
  type WordGoal,
} from '@rootling/domain';
import { splitList, type SourceBlock } from './sourceBlocks';

export const WORD_FIELDS = [
  'parts',
  'origin',
  'story',
  'example',
  'en',
  'gloss',
  'spellings',
  'forms',
  'audio',
  'note',
];
export const MORPHEME_FIELDS = [
  'variants',
  'en',
  'gloss',
  'twins',
  'lookalikes',
  'note',
  ...GLOSS_LANGUAGES.map((language) => `note.${language}`),
];
export const GRAMMAR_FIELDS = ['prompt', 'options', 'answer', ...LANGUAGES];

function buildLocalizedText(
  english: string,
  getTranslation: (language: GlossLanguage, index: number) => string | undefined,
): LocalizedText {
  const text: LocalizedText = { en: english };
  GLOSS_LANGUAGES.forEach((language, index) => {
    const translation = getTranslation(language, index);
    if (translation) text[language] = translation;
  });
  return text;
}

function parseGlosses(block: SourceBlock): LocalizedText {
  const glosses = splitList(block.fields.get('gloss'), '|');
  if (glosses.length !== GLOSS_LANGUAGES.length) {
    block.syntaxErrors.push(`gloss has ${glosses.length} cells, expected ${GLOSS_LANGUAGES.join(' | ')}`);
  }
  return buildLocalizedText(block.fields.get('en') ?? '', (_language, index) => glosses[index]);
}

function parseOptionalList(block: SourceBlock, fieldName: string): string[] | undefined {
  return block.fields.has(fieldName) ? splitList(block.fields.get(fieldName), ',') : undefined;
}

function getFormFromId(morphemeId: string): string {
  return morphemeId.replace(/-.*/, '');
}

/** Parses `im=in-not`, `bene-well` (the letters equal the form) or `(o)` (a linking letter). */
function parseSegment(token: string): Segment {
  if (token.startsWith('(')) return { text: token.slice(1, -1) };
  const [text = '', morphemeId] = token.split('=');
  return morphemeId ? { text, morphemeId } : { text: getFormFromId(token), morphemeId: token.toLowerCase() };
}

function parseOriginStep(step: string): OriginStep {
  const [lang, ...form] = step.split(' ');
  return { lang: lang as OriginLanguage, form: form.join(' ') };
}

export function parseWord(block: SourceBlock): Word {
  const [pos, band = '', frequency = '', goals = '', ipa = ''] = block.cells;
  const segments = splitList(block.fields.get('parts'), ' ').filter(Boolean).map(parseSegment);
  const origin = block.fields.get('origin');
  if (!origin) block.syntaxErrors.push('field "origin" is missing; write "origin: unknown" if there is none');
  return {
    id: block.id.toLowerCase(),
    lemma: block.id,
    ipa: ipa.replaceAll('g', 'ɡ'),
    pos: pos as PartOfSpeech,
    band: Number(band.replace('band', '')),
    frequency: Number(frequency.replace('freq', '')),
    goals: splitList(goals, ' ').filter((goal) => goal !== 'general') as WordGoal[],
    definition: parseGlosses(block),
    example: block.fields.get('example') ?? '',
    morphemeIds: segments.flatMap((segment) => segment.morphemeId ?? []),
    segments,
    origin: origin === 'unknown' ? [] : splitList(origin, '>').map(parseOriginStep),
    story: block.fields.get('story') ?? '',
    spellings: parseOptionalList(block, 'spellings'),
    forms: parseOptionalList(block, 'forms'),
    audioUrl: block.fields.get('audio'),
  };
}

/** Derives the root of a one-part word that belongs to no other family, such as "eat". */
export function deriveOwnRoot(word: Word, note: string | undefined): Morpheme {
  return {
    id: word.id,
    form: word.id,
    kind: 'root',
    variants: [],
    originLang: word.origin[0]?.lang ?? 'en',
    source: word.origin[0]?.form ?? word.lemma,
    meaning: buildLocalizedText(word.lemma, (language) => getFirstGloss(word.definition[language] ?? '')),
    note: note ? { en: note } : undefined,
  };
}

export function parseMorpheme(block: SourceBlock, kind: MorphemeKind): Morpheme {
  const source = parseOriginStep(block.cells[0] ?? '');
  const note = block.fields.get('note');
  return {
    id: block.id,
    form: getFormFromId(block.id),
    kind,
    variants: splitList(block.fields.get('variants'), ','),
    originLang: source.lang,
    source: source.form,
    meaning: parseGlosses(block),
    note: note ? buildLocalizedText(note, (language) => block.fields.get(`note.${language}`)) : undefined,
    twinIds: parseOptionalList(block, 'twins'),
    lookalikeIds: parseOptionalList(block, 'lookalikes'),
  };
}

export function parseGrammarItem(block: SourceBlock, topic: string): GrammarItem {
  const options = splitList(block.fields.get('options'), '|');
  return {
    id: block.id,
    topic: topic as GrammarTopic,
    prompt: block.fields.get('prompt') ?? '',
    options,
    answerIndex: options.indexOf(block.fields.get('answer') ?? ''),
    explanation: buildLocalizedText(block.fields.get('en') ?? '', (language) => block.fields.get(language)),
  };
}
