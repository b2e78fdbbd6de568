import { defineConfig } from 'vitest/config';

const patience = { testTimeout: 300_000, hookTimeout: 300_000 };

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'rules', include: ['domain/test/**/*.test.ts'], isolate: false, ...patience } },
      {
        test: {
          name: 'api',
          include: ['backend/test/**/*.test.ts'],
          exclude: ['**/*.pg.test.ts'],
          globalSetup: 'backend/test/support/snapshot.ts',
          isolate: false,
          ...patience,
        },
      },
      {
        test: {
          name: 'postgres',
          include: ['backend/test/**/*.pg.test.ts'],
          globalSetup: 'backend/test/support/cluster.ts',
          isolate: false,
          ...patience,
        },
      },
    ],
  },
});
