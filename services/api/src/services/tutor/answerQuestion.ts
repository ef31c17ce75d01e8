import { readFileSync } from 'node:fs';
import { ApiError, removeDuplicates, type Catalogue, type Language } from '@rootling/domain';
import type { EndpointInput, EndpointOutput } from '@rootling/domain/contracts';
import { TUTOR_LOCALES } from '../../locales/tutor';
import { TUTOR_TOPICS, type TutorTopic } from '../../locales/tutor/types';
import type { ChatMessage, ChatModel } from '../interfaces';
import { describeEntries } from './describeEntries';
import { parseQuestion, type ParsedQuestion } from './parseQuestion';

const SYSTEM_PROMPT = readFileSync(new URL('../../../prompts/tutor.txt', import.meta.url), 'utf8');
const COMPARISON_TOPICS: TutorTopic[] = ['meaning', 'parts', 'example'];
const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language' });

type TutorAnswer = Omit<EndpointOutput<'askTutor'>, 'aiUsage'>;

function answerFromCatalogue(
  catalogue: Catalogue,
  parsed: ParsedQuestion,
  language: Language,
): Omit<TutorAnswer, 'wordIds'> {
  if (!parsed.isAnswerable) {
    const { unsupported, closestEntry } = TUTOR_LOCALES[language];
    const entries = describeEntries(catalogue, parsed, ['meaning', 'example'], language);
    return {
      source: 'unsupported',
      answer: [unsupported, ...(entries.length > 0 ? [closestEntry, ...entries] : [])].join('\n\n'),
    };
  }
  const defaultTopics = parsed.words.length > 1 ? COMPARISON_TOPICS : TUTOR_TOPICS;
  const topics = parsed.topics.length > 0 ? removeDuplicates<TutorTopic>(['meaning', ...parsed.topics]) : defaultTopics;
  return { source: 'catalogue', answer: describeEntries(catalogue, parsed, topics, language).join('\n\n') };
}

/** Answers with `chatModel`, grounded in the catalogue, or from the catalogue alone when there is no model. */
export async function answerQuestion(
  catalogue: Catalogue,
  chatModel: ChatModel | undefined,
  { question, wordId, lang, history }: EndpointInput<'askTutor'>,
): Promise<TutorAnswer> {
  const currentWord = wordId ? catalogue.getWord(wordId) : undefined;
  if (wordId && !currentWord) throw new ApiError('not_found', `No word has the wordId "${wordId}"`);
  const parsed = parseQuestion(catalogue, question, lang, currentWord);
  const wordIds = parsed.words.map((word) => word.id);
  if (!chatModel) return { ...answerFromCatalogue(catalogue, parsed, lang), wordIds };

  const words = removeDuplicates([...(currentWord ? [currentWord] : []), ...parsed.words]);
  const entries = describeEntries(catalogue, { ...parsed, words }, TUTOR_TOPICS, lang).join('\n\n');
  const messages: ChatMessage[] = [
    {
      role: 'system',
      content: SYSTEM_PROMPT.replace('{{language}}', LANGUAGE_NAMES.of(lang) ?? lang).replace(
        '{{entries}}',
        () => entries,
      ),
    },
    ...history.flatMap((exchange): ChatMessage[] => [
      { role: 'user', content: exchange.question },
      { role: 'assistant', content: exchange.answer },
    ]),
    { role: 'user', content: question },
  ];
  return { source: 'model', answer: await chatModel.completeChat(messages), wordIds };
}
