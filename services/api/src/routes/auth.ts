import { deleteSession } from '../models/sessions';
import type { ServerContext } from '../services/context';
import { sendSignInMail, signInWithApple, verifySignIn } from '../services/signIn';
import type { Handlers } from './handlers';

export function createAuthHandlers(
  context: ServerContext,
): Handlers<'requestSignInMail' | 'verifySignIn' | 'signInWithApple' | 'signOut'> {
  return {
    async requestSignInMail({ email, lang }, { address }) {
      await context.consumeRateLimit('mailsByAddress', address);
      await sendSignInMail(context, email, lang);
      return {};
    },

    async verifySignIn(proof, { address }) {
      await context.consumeRateLimit('signInsByAddress', address);
      return verifySignIn(context, proof);
    },

    async signInWithApple({ identityToken, nonce }, { address }) {
      await context.consumeRateLimit('signInsByAddress', address);
      return signInWithApple(context, identityToken, nonce);
    },

    async signOut(_input, { sessionToken }) {
      await deleteSession(context.database, sessionToken);
      return {};
    },
  };
}
