import { ApiError } from '@rootling/domain';
import type { practiceEndpoints } from '@rootling/domain/contracts';
import { insertPronunciationTry } from '../models/pronunciationTries';
import { findSessionUserId } from '../models/sessions';
import { spendAiRequest } from '../services/aiLimit';
import type { ServerContext } from '../services/context';
import { createPhotoQuestions } from '../services/photoQuestions';
import { answerQuestion } from '../services/tutor/answerQuestion';
import type { Handlers } from './handlers';

export function createPracticeHandlers(context: ServerContext): Handlers<keyof typeof practiceEndpoints> {
  const { database, catalogueCache, engines, chatModel, consumeRateLimit, getTime } = context;
  return {
    askTutor: (input, { uid }) =>
      spendAiRequest(context, uid, async () =>
        answerQuestion((await catalogueCache.getSnapshot()).catalogue, chatModel, input),
      ),

    createPhotoQuestions: ({ lang }, { uid }, photo) =>
      spendAiRequest(context, uid, (profile) =>
        createPhotoQuestions(context, photo, profile, lang ?? profile.displayLang),
      ),

    async scorePronunciation({ wordId }, { address, sessionToken }, audio) {
      await consumeRateLimit('recordingsByAddress', address);
      const word = (await catalogueCache.getSnapshot()).catalogue.getWord(wordId);
      if (!word) throw new ApiError('not_found', `No word has the wordId "${wordId}"`);
      const { score, heard, passed } = await engines.scoreRecording(audio, word);
      const uid = await findSessionUserId(database, sessionToken, getTime());
      if (uid && heard)
        await insertPronunciationTry(database, { uid, word_id: wordId, score, heard, at: new Date(getTime()) });
      return { score, heard, passed };
    },

    async checkSentence({ text, lang }, { address }) {
      await consumeRateLimit('sentencesByAddress', address);
      return { problems: await engines.checkSentence(text, lang) };
    },
  };
}
