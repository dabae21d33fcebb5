import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { findChromium } from './scripts/chromium'

// Each worker runs a server of its own, and PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 4

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './apps/backend/test/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-MY',
    timezoneId: 'Asia/Kuala_Lumpur',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
})
