import type { Moment, Random } from '@rootling/domain';
import type {
  ClientMessage,
  EndpointName,
  EndpointOutput,
  EndpointRequest,
  ServerMessage,
} from '@rootling/domain/contracts';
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

export interface BattleSocketListener {
  onMessage: (message: ServerMessage) => void;
  onClose: (code: number) => void;
}

export interface BattleSocket {
  send(message: ClientMessage): void;
  /** The listener gets no further calls. */
  close(): void;
}

export interface Recorder {
  startRecording(): Promise<void>;
  stopRecording(): Promise<LocalFile>;
}

export interface Microphone {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** A hook, because expo-audio ties a recorder's lifetime to a component. */
  useRecorder: () => Recorder;
}

export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** Edges as fractions of the photo's width and height. */
export interface CropArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Photos {
  pickPhoto(source: 'camera' | 'library'): Promise<Photo | 'cancelled' | 'denied'>;
  /** Crops `photo` and compresses it to a JPEG within the upload limit, without metadata. */
  prepareUpload(photo: Photo, area: CropArea): Promise<LocalFile>;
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
  openBattleSocket: (sessionToken: string, listener: BattleSocketListener) => BattleSocket;
  speaker: Speaker;
  microphone: Microphone;
  photos: Photos;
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
