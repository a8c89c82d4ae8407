const UNCOMPILED_PACKAGES = [
  '(@|jest-)?react-native',
  '@?expo',
  '@react-navigation',
  '@maplibre',
  '@protomaps',
  '@sentry',
  '@shopify/flash-list',
  'fast-check',
  'kdbush',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
  'supercluster',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform['\\.[jt]sx?$'];
  // Jest cannot run `import()`, with which screens are loaded.
  const babel = [
    babelJest,
    { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] },
  ];
  return {
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/tests/support/environment.js',
    resolver: 'react-native-reanimated/jest/resolver.js',
    transform: {
      '\\.[jt]sx?$': babel,
      '\\.mjs$': babel,
      '\\.pbf$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    setupFilesAfterEnv: ['<rootDir>/tests/support/device.tsx', '<rootDir>/tests/support/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/tests/support/start-server.mjs',
  globalTeardown: '<rootDir>/tests/support/stop-server.mjs',
  // The first test of a file also waits for the app to be compiled.
  testTimeout: 180_000,
  maxWorkers: 2,
};
