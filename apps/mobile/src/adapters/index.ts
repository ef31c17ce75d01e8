import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import type { Moment } from '@rootling/domain';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import type { Adapters } from '../services/interfaces';
import { openBattleSocket } from './battleSocket';
import { createHttpApi } from './httpApi';
import { microphone } from './microphone';
import { photos } from './photos';
import { platformAdapters } from './platform';
import { createSpeaker } from './speaker';

export { getApiUrl } from './platform';

const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
/** 60 random bits. Ids need to be unique only within one learner's data, and a UUID would not fit the storage budget. */
const ID_LENGTH = 10;

function createId(): string {
  return Array.from(getRandomValues(new Uint8Array(ID_LENGTH)), (byte) =>
    ID_ALPHABET.charAt(byte % ID_ALPHABET.length),
  ).join('');
}

function getMoment(): Moment {
  const date = new Date();
  return { at: date.getTime(), utcOffsetMinutes: 0 - date.getTimezoneOffset() };
}

export function createDeviceAdapters(apiUrl: string): Adapters {
  const baseUrl = apiUrl.replace(/\/$/, '');
  // NetInfo's own reachability probe would call a third party. A failed request tells the app the same.
  NetInfo.configure({ reachabilityUrl: `${baseUrl}/health`, reachabilityShouldRun: () => false });
  return {
    ...platformAdapters,
    getMoment,
    createId,
    random: Math.random,
    getDeviceLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    subscribeToConnection: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    storage: AsyncStorage,
    api: createHttpApi(baseUrl),
    openBattleSocket: (sessionToken, listener) => openBattleSocket(baseUrl, sessionToken, listener),
    speaker: createSpeaker(),
    microphone,
    photos,
  };
}
