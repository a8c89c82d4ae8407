import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/tests/**', 'e2e/**'];

/** Imports run one way, so each layer names what it may not reach. The last match for a file holds. */
const layer = (folder, ...forbidden) => ({
  files: [`${folder}/**/*.{ts,tsx}`],
  ignores: tests,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: forbidden.map((regex) => ({
          regex,
          message: 'This import runs against the layering in docs/architecture.md.',
        })),
      },
    ],
  },
});

/** Matches `@/name/` and `../name/` alike, so that a relative path is no way around a rule. */
const folders = (...names) => `^(@/|(\\.\\./)+)(${names.join('|')})/`;

const serverLayer = (folder, ...forbidden) =>
  layer(`backend/${folder}`, folders('frontend', 'bench', 'scripts', 'tests'), ...forbidden);
const appLayer = (folder, ...forbidden) =>
  layer(`frontend/${folder}`, '^node:', folders('backend', 'tests'), ...forbidden);

/** Screens and their parts reach the server through hooks. */
const API_CLIENT = '/services/api$';

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'data/',
    'frontend/public/*.mjs',
    'frontend/android/',
    'frontend/ios/',
    '**/test-results/',
  ]),
  { files: ['frontend/**'], extends: [expo] },
  {
    // The compiler checks that imports resolve, and far faster.
    files: ['frontend/**'],
    settings: { react: { version: '19' } },
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-duplicates': 'off',
      'no-duplicate-imports': ['error', { allowSeparateTypeImports: true }],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['FlatList', 'SectionList', 'VirtualizedList'],
          message: 'Use FlashList: metro.config.js leaves these out of the web build.',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx,js,mjs}'],
    ignores: ['frontend/**'],
    extends: [typescript.configs.strict],
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['**/tests/**/*.ts', 'e2e/**/*.ts'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  layer('schemas', '^node:', '^react', folders('backend', 'frontend')),
  serverLayer('{cli,server}'),
  serverLayer('api', folders('cli', 'server'), '^kysely'),
  serverLayer('services', folders('cli', 'server', 'api'), '^fastify'),
  serverLayer('core', folders('cli', 'server', 'api', 'services')),
  // A released migration must do tomorrow what it does today.
  serverLayer('migrations', '^\\.\\./', '^@buurtbaken/'),
  appLayer('app', API_CLIENT),
  appLayer('components', folders('app'), API_CLIENT),
  appLayer('components/ui', folders('app', 'components'), '^\\.\\./', API_CLIENT),
  appLayer('hooks', folders('app', 'components')),
  appLayer('{services,store,lib,locales}', folders('app', 'components', 'hooks')),
);
