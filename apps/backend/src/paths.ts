import path from 'node:path'

// This module runs from src/ in development and from dist/ when built; both are one level deep.
const PACKAGE_DIRECTORY = path.dirname(import.meta.dirname)

export const MIGRATIONS_DIRECTORY = path.join(PACKAGE_DIRECTORY, 'migrations')

export function resolveContentPath(...segments: string[]): string {
  return path.join(PACKAGE_DIRECTORY, 'content', ...segments)
}

/** Worker threads cannot load TypeScript, so they always run from the output of `buildWorkers`. */
export function resolveWorkerPath(workerName: string): string {
  return path.join(PACKAGE_DIRECTORY, 'dist', `${workerName}.worker.js`)
}
