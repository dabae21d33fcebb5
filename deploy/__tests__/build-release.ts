import { exec } from 'node:child_process'
import { existsSync } from 'node:fs'
import { cp, mkdir, readFile, rename, rm } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'

const runCommand = promisify(exec)

/** Copies what a clone would hold, with any uncommitted changes. */
async function copySources(targetDirectory: string) {
  const { stdout } = await runCommand('git ls-files -z --cached --others --exclude-standard')
  for (const filePath of stdout.split('\0').filter((name) => existsSync(name))) {
    await cp(filePath, path.join(targetDirectory, filePath))
  }
}

/**
 * Replays the Dockerfile without a container: runs its npm commands in a fresh copy of the sources,
 * then keeps only the paths of its final stage. Returns the directory that holds them.
 */
export async function buildRelease(parentDirectory: string) {
  const buildDirectory = path.join(parentDirectory, 'build')
  const releaseDirectory = path.join(parentDirectory, 'release')
  const dockerfile = await readFile('deploy/Dockerfile', 'utf8')
  // The build clears Metro's cache, which is under TMPDIR.
  const env = { ...process.env, NODE_ENV: undefined, TMPDIR: parentDirectory }

  await copySources(buildDirectory)
  for (const [, command] of dockerfile.matchAll(/^RUN (npm .+)$/gm)) {
    await runCommand(command, { cwd: buildDirectory, env })
  }
  for (const [, source, target] of dockerfile.matchAll(
    /^COPY --from=build \/app\/(\S+) (\S+)$/gm,
  )) {
    const targetPath = path.join(releaseDirectory, target)
    await mkdir(path.dirname(targetPath), { recursive: true })
    await rename(path.join(buildDirectory, source), targetPath)
  }
  await rm(buildDirectory, { recursive: true })
  return releaseDirectory
}
