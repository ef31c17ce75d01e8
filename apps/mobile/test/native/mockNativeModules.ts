import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// expo-audio has no mock of its own and fails on import. The tests hand in a speaker and a microphone.
jest.mock('expo-audio', () => ({}));
// Jest cannot run `import()` without experimental flags, so the packs are required instead.
jest.mock('@rootling/content/packs', () => {
  const readPack = (name) => jest.requireActual(`../../../../packages/content/generated/${name}.json`);
  return {
    loadEnglishEntries: async () => ({
      words: [1, 2, 3, 4, 5, 6].flatMap((band) => readPack(`band-${band}`)),
      morphemes: readPack('morphemes'),
      grammarItems: readPack('grammar'),
    }),
  };
});
