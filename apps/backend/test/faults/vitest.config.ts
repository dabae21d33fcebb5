import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    include: ['apps/backend/test/faults/*.test.ts'],
    globalSetup: 'apps/backend/test/faults/global-setup.ts',
    maxWorkers: 2,
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 45_000, interval: 100 } },
  },
})
