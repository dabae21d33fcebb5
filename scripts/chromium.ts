import { environment } from '@pulang/dev-backend/environment'
import which from 'which'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export function findChromium(): string {
  const executablePath =
    environment.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) throw new Error('Chromium is not on the PATH. Set CHROMIUM_PATH to it.')
  return executablePath
}
