import { defineConfig } from 'vitest/config'

// These tests build the release artefacts, so they are slow and run one at a time.
export default defineConfig({
  test: {
    include: ['deploy/__tests__/*.test.ts'],
    fileParallelism: false,
    testTimeout: 900_000,
    hookTimeout: 1_800_000,
  },
})
