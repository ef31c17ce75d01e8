import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    // Unlike the default preset, the platform presets expect a Babel config file.
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['babel-preset-expo'],
          plugins: ['dynamic-import-node'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
    testMatch: ['<rootDir>/test/native/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/mockNativeModules.ts',
    ],
  };
}

export default { testTimeout: 120_000, projects: ['ios', 'android'].map(createProject) };
