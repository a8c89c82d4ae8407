import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'server',
          include: ['{schemas,backend}/tests/**/*.test.ts'],
          globalSetup: 'backend/tests/support/global-setup.ts',
        },
      },
      {
        // Whole deployments, which need PostgreSQL's programs or the npm registry.
        extends: true,
        test: {
          name: 'drills',
          include: ['backend/tests/drills/*.drill.ts'],
          testTimeout: 900_000,
          fileParallelism: false,
        },
      },
    ],
  },
});
