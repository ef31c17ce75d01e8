import { ApiError } from '@rootling/domain';
import { z } from 'zod';
import type { ChatModel } from '../services/interfaces';

/** Ollama loads a model on its first request, which can take most of a minute. */
const DEFAULT_TIMEOUT_MS = 60_000;
const MAX_ANSWER_TOKENS = 700;

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().nullish() }) })),
});

/** A client for a self-hosted server that speaks the OpenAI chat protocol. `serverUrl` may end in /v1 or not. */
export function createChatModel(serverUrl: string, model: string, timeoutMs = DEFAULT_TIMEOUT_MS): ChatModel {
  const completionsUrl = `${serverUrl.replace(/(\/v1(\/chat\/completions)?)?\/?$/, '')}/v1/chat/completions`;
  return {
    async completeChat(messages) {
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        const response = await fetch(completionsUrl, {
          method: 'POST',
          headers: { 'Content-Type': 'application/json' },
          // A reasoning model can spend every token on thinking and return no content.
          body: JSON.stringify({
            model,
            messages,
            stream: false,
            max_tokens: MAX_ANSWER_TOKENS,
            reasoning_effort: 'none',
          }),
          signal,
        });
        if (!response.ok) throw new Error(`status ${response.status}`);
        const content = completionSchema.parse(await response.json()).choices[0]?.message.content;
        const answer = content?.replace(/<think>.*?(<\/think>|$)/s, '').trim();
        if (!answer) throw new Error('the reply has no content');
        return answer;
      } catch (error) {
        if (signal.aborted) throw new ApiError('timeout', `The model server did not answer within ${timeoutMs} ms`);
        throw new ApiError('unavailable', 'The model server gave no answer', { cause: error });
      }
    },
  };
}
