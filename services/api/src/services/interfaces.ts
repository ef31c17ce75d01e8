import type { Language, Word } from '@rootling/domain';
import type { EndpointOutput } from '@rootling/domain/contracts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(mail: Mail): Promise<void>;
}

export interface AppleTokenVerifier {
  /** Returns the Apple account's subject, or undefined when the token is not valid for `nonce`. */
  verifyToken(identityToken: string, nonce: string): Promise<string | undefined>;
}

export interface PurchaseVerifier {
  /** Resolves to true when the app store confirms that `receipt` entitles the user to premium. */
  verifyReceipt(uid: string, receipt: string): Promise<boolean>;
}

export interface Voice {
  /** Returns a WAV file. */
  synthesizeSpeech(text: string): Promise<Uint8Array>;
}

export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface ChatModel {
  /** Resolves to a non-empty answer, or rejects with an `ApiError`. */
  completeChat(messages: ChatMessage[]): Promise<string>;
}

/** The computations that run in worker threads. Each can reject with the `ApiError` codes `busy` and `timeout`. */
export interface Engines {
  readEnglishWords(photo: Uint8Array): Promise<string[]>;
  scoreRecording(audio: Uint8Array, word: Word): Promise<EndpointOutput<'scorePronunciation'>>;
  checkSentence(text: string, language: Language): Promise<EndpointOutput<'checkSentence'>['problems']>;
  close(): Promise<void>;
}

/** The server's outside parts, which an entry point hands in. */
export interface Adapters {
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
  mailer: Mailer;
  appleTokenVerifier: AppleTokenVerifier;
  /** Without one, purchases are unavailable. */
  purchaseVerifier?: PurchaseVerifier;
  voice?: Voice;
  /** Without one, the tutor answers from the catalogue. */
  chatModel?: ChatModel;
  createEngines: (catalogueWords: readonly Word[]) => Engines;
}
