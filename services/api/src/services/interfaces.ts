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

/** The server's outside parts, which an entry point hands in. */
export interface Adapters {
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
  mailer: Mailer;
  appleTokenVerifier: AppleTokenVerifier;
  /** Without one, purchases are unavailable. */
  purchaseVerifier?: PurchaseVerifier;
  voice?: Voice;
}
