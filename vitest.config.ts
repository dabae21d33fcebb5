import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['{packages/shared,apps/backend,dev/backend}/**/__tests__/**/*.test.ts'],
    globalSetup: 'apps/backend/test/global-setup.ts',
    setupFiles: 'packages/shared/test/seed-properties.ts',
    // Importing the server takes longer than most files' tests, so workers reuse its modules.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
})
