import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/tests/**', 'e2e/**'];

/** Imports run one way, so each layer names the layers that it may not reach. */
const layer = (files, forbidden) => ({
  files,
  ignores: tests,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [{ regex: forbidden, message: 'This import runs against the layering.' }] },
    ],
  },
});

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
  layer(['schemas/**/*.ts'], '^node:|/backend/|/frontend/|^react'),
  layer(['backend/core/**/*.ts'], '\\./(api|services|cli)/'),
  layer(['backend/services/**/*.ts'], '\\./(api|cli)/|^fastify'),
  layer(['backend/api/**/*.ts'], '\\./cli/|^kysely'),
  layer(['frontend/{services,store,lib}/**/*.{ts,tsx}'], '^@/(app|components|hooks)/'),
  layer(['frontend/hooks/**/*.{ts,tsx}'], '^@/(app|components)/'),
  layer(['frontend/components/**/*.{ts,tsx}'], '^@/app/'),
);
