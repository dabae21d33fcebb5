import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import { networkInterfaces } from 'node:os'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { exitWithError, printServerSummary, startDevServer } from './dev-server'
import { API_PORT, APP_PORT, environment } from './environment'

const POLL_INTERVAL_MS = 500

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat()
  const lanAddress = addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)
  return lanAddress?.address ?? 'localhost'
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))) await setTimeout(POLL_INTERVAL_MS)
}

const publicHost = environment.DEV_HOST || findLanAddress()
const server = await startDevServer(publicHost).catch(exitWithError)

const appDirectory = path.join(import.meta.dirname, '../mobile')
const requireFromApp = createRequire(path.join(appDirectory, 'package.json'))
const expoCli = requireFromApp.resolve('expo/bin/cli')
const expo = spawn(process.execPath, [expoCli, 'start', '--port', APP_PORT], {
  cwd: appDirectory,
  stdio: 'inherit',
  env: {
    // The development server needs no Expo account or hosted service.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: process.stdout.isTTY ? '0' : '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    EXPO_PUBLIC_API_PORT: API_PORT,
    ...environment,
  },
})
for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal))
expo.on('exit', (exitCode) => void server.stop().then(() => process.exit(exitCode ?? 0)))

await waitUntilReachable(`http://localhost:${APP_PORT}/status`)
console.log(`\nApp      http://localhost:${APP_PORT}`)
console.log(`Phone    exp://${publicHost}:${APP_PORT} (Expo Go, on the same network)`)
printServerSummary()
