import type { Moment, Random } from '@rootling/domain';
import type { EndpointName, EndpointOutput, EndpointRequest } from '@rootling/domain/contracts';
import type { ReactNode } from 'react';

export type Unsubscribe = () => void;

/** The part of AsyncStorage that the app uses. Only `setItem` is atomic on every platform. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Holds large text that the server can send again, outside the quota that study data depends on. */
export interface DocumentCache {
  readDocument(name: string): Promise<string | undefined>;
  writeDocument(name: string, content: string): Promise<void>;
}

export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface RequestOptions {
  sessionToken?: string;
  file?: LocalFile;
  timeoutMs?: number;
}

export interface Api {
  /** Rejects with an `ApiError`. */
  callEndpoint<Name extends EndpointName>(
    name: Name,
    input: EndpointRequest<Name>,
    options?: RequestOptions,
  ): Promise<EndpointOutput<Name>>;
  getSpeechUrl(text: string): string;
}

export interface Speaker {
  /** Resolves to false when the device has no English voice. */
  speakText(text: string): Promise<boolean>;
  /** Resolves to false when the audio cannot be loaded. */
  playAudio(url: string): Promise<boolean>;
}

export interface Reminder {
  hour: number;
  title: string;
  body: string;
}

export interface Reminders {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Replaces the daily reminder; undefined cancels it. */
  setReminder(reminder: Reminder | undefined): Promise<void>;
}

export interface AppleSignIn {
  /** Resolves to undefined when the learner cancels. */
  requestCredential(): Promise<{ identityToken: string; nonce: string } | undefined>;
  /** Apple requires its own button. */
  renderButton(options: { isDark: boolean; onPress: () => void }): ReactNode;
}

export interface Purchases {
  getStatus(): Promise<{ isPurchased: boolean; price: string }>;
  /** Resolves to the store's receipt, or to undefined when the learner cancels. */
  purchase(): Promise<string | undefined>;
  /** Resolves to the receipt of an earlier purchase, or to undefined when there is none. */
  restore(): Promise<string | undefined>;
}

export interface Ads {
  renderBanner(): ReactNode;
}

/** Keeps two browser tabs from writing to the same storage. */
export interface InstanceLock {
  /** Resolves to false when another tab holds the lock and `shouldTakeOver` is false. */
  acquireLock(shouldTakeOver: boolean, onLost: () => void): Promise<boolean>;
}

/** The app's outside parts, which an entry point hands in. An optional part is absent where the platform lacks it. */
export interface Adapters {
  getMoment: () => Moment;
  random: Random;
  createId: () => string;
  getDeviceLanguageTags: () => string[];
  subscribeToConnection: (listener: (isOnline: boolean) => void) => Unsubscribe;
  playHaptic: (kind: 'tap' | 'success' | 'error') => void;
  exportCsvFile: (name: string, content: string) => Promise<void>;
  storage: KeyValueStorage;
  documentCache: DocumentCache;
  api: Api;
  speaker: Speaker;
  openSystemSettings?: () => void;
  instanceLock?: InstanceLock;
  reminders?: Reminders;
  appleSignIn?: AppleSignIn;
  purchases?: Purchases;
  ads?: Ads;
}

/** The adapters that differ between phones and browsers. */
export type PlatformAdapters = Pick<
  Adapters,
  'playHaptic' | 'exportCsvFile' | 'documentCache' | 'openSystemSettings' | 'instanceLock' | 'reminders' | 'appleSignIn'
>;
