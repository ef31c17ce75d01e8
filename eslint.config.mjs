import { readdirSync } from 'node:fs';
import { builtinModules } from 'node:module';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const APP = 'apps/mobile/src';
const API = 'services/api/src';
const TEST_FILES = ['**/test/**', 'e2e/**'];

/** Files in `target` may not import from the `forbidden` directories. */
function forbidDirectories(root, target, forbidden) {
  return { target: `${root}/${target}`, from: forbidden.map((directory) => `${root}/${directory}`) };
}

/** Each subdirectory of `parent` may not import from its siblings. */
function isolateSubdirectories(parent) {
  return readdirSync(new URL(parent, import.meta.url)).map((name) => ({
    target: `${parent}/${name}`,
    from: parent,
    except: [name],
  }));
}

function forbidPackages(files, group, message, ignores = []) {
  return {
    files,
    ignores,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [{ group, message, allowTypeImports: true }] }],
    },
  };
}

const REACT_PACKAGES = ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@rootling/ui'];
const DEVICE_PACKAGES = ['axios', '@react-native-*/*', 'expo-*', '!expo-status-bar'];

export default defineConfig(
  globalIgnores(['**/dist', '**/generated', '**/.expo', 'apps/mobile/{ios,android}', '**/test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended.map(({ rules = {} }) => ({ rules }))],
    rules: {
      'no-console': 'error',
      // tsc checks these, and resolving every package's exports again takes most of the lint time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            forbidDirectories('.', 'packages', ['apps', 'services', 'dev', 'e2e', 'bench']),
            forbidDirectories('packages', 'domain/src', ['content', 'ui']),
            forbidDirectories('packages', 'ui', ['content', 'domain']),
            forbidDirectories('packages', 'content', ['ui']),
            forbidDirectories('.', APP, ['services', 'dev', 'e2e', 'bench', 'apps/mobile/test']),
            forbidDirectories('.', API, ['apps', 'packages/ui', 'dev', 'e2e', 'bench', 'services/api/test']),
            forbidDirectories('.', 'apps/mobile/index.ts', ['dev']),
            forbidDirectories('.', 'services/api/main.ts', ['dev']),
            forbidDirectories(APP, 'services', [
              'adapters',
              'context',
              'hooks',
              'components',
              'screens',
              'features',
              'navigation',
            ]),
            forbidDirectories(APP, 'adapters', ['context', 'hooks', 'components', 'screens', 'features', 'navigation']),
            forbidDirectories(APP, 'context', ['adapters', 'hooks', 'components', 'screens', 'features', 'navigation']),
            forbidDirectories(APP, 'hooks', ['adapters', 'components', 'screens', 'features', 'navigation']),
            forbidDirectories(APP, 'components', ['adapters', 'screens', 'features', 'navigation']),
            forbidDirectories(APP, 'screens', ['adapters', 'features', 'navigation']),
            forbidDirectories(APP, 'features', ['adapters', 'screens', 'navigation']),
            forbidDirectories(APP, 'navigation', ['adapters']),
            ...isolateSubdirectories(`${APP}/screens`),
            ...isolateSubdirectories(`${APP}/features`),
            forbidDirectories(API, 'models', ['services', 'routes', 'middleware', 'realtime', 'adapters']),
            forbidDirectories(API, 'services', ['routes', 'middleware', 'realtime', 'adapters', 'engines']),
            forbidDirectories(API, 'routes', ['adapters', 'engines']),
            forbidDirectories(API, 'realtime', ['models', 'adapters']),
            forbidDirectories(API, 'adapters', ['models', 'routes']),
            forbidDirectories(API, 'engines', ['models', 'routes']),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeCheckedOnly.map(({ rules = {} }) => ({ rules }))],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  forbidPackages(
    ['packages/domain/src/**'],
    [...REACT_PACKAGES, 'node:*', ...builtinModules.map((name) => `/${name}`)],
    'The domain package has no I/O.',
  ),
  {
    files: ['packages/domain/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take a Random as an argument.' },
      ],
    },
  },
  forbidPackages([`${APP}/**/*.{ts,tsx}`], DEVICE_PACKAGES, 'Device I/O belongs in adapters/.', [`${APP}/adapters/**`]),
  forbidPackages([`${APP}/services/**`], ['axios', ...REACT_PACKAGES], 'Services use neither React nor the device.'),
  forbidPackages(
    [`${API}/services/**`],
    ['express', 'kysely', 'pg', 'ws'],
    'Services use neither a transport nor SQL.',
  ),
  forbidPackages([`${API}/{routes,middleware,realtime}/**`], ['kysely', 'pg'], 'Queries belong in models/.'),
);
