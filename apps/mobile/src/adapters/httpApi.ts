import { ApiError } from '@rootling/domain';
import type { Api } from '../services/interfaces';

export function createHttpApi(baseUrl: string): Api {
  return {
    async callEndpoint(name, input, options) {
      // Loaded on first use, because zod and axios are large and the first screen needs neither.
      const { sendRequest } = await import('./sendRequest').catch((error: Error) => {
        throw new ApiError('offline', error.message);
      });
      return sendRequest(baseUrl, name, input, options);
    },
    getSpeechUrl: (text) => `${baseUrl}/speech?text=${encodeURIComponent(text)}`,
  };
}
