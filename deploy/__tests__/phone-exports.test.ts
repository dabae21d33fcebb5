import { execFile } from 'node:child_process'
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { expect, onTestFinished, test } from 'vitest'

/** Exports the production app and returns the source files in its bundle. */
async function listBundledSources(platform: string): Promise<string[]> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'pulang-export-'))
  onTestFinished(() => rm(outputDirectory, { recursive: true }))
  // The Hermes compiler has no Linux Arm build, hence --no-bytecode.
  const flags = [
    '--platform',
    platform,
    '--output-dir',
    outputDirectory,
    '--no-bytecode',
    '--source-maps',
  ]
  await promisify(execFile)('npm', ['run', 'export', '-w', 'apps/mobile', '--', ...flags], {
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_PUBLIC_SERVER_URL: 'https://pulang.example',
    },
  })
  const fileNames = await readdir(outputDirectory, { recursive: true })
  const sourceMapName = fileNames.find((fileName) => fileName.endsWith('.js.map'))
  return JSON.parse(await readFile(path.join(outputDirectory, sourceMapName), 'utf8')).sources
}

test.each(['ios', 'android'])(
  'the %s bundle holds nothing from dev/ or test/',
  async (platform) => {
    const sources = await listBundledSources(platform)
    const ownSources = sources.filter((source) => !source.includes('node_modules'))
    expect(ownSources).toContainEqual(expect.stringContaining('src/App.tsx'))
    expect(ownSources.filter((source) => /(^|\/)(dev|test|__tests__)\//.test(source))).toEqual([])
  },
)
