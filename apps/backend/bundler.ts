import path from 'node:path'
import { build } from 'esbuild'
import manifest from './package.json' with { type: 'json' }

// Workspace packages ship TypeScript, so they are bundled; the rest load from node_modules.
const EXTERNAL_PACKAGES = Object.keys(manifest.dependencies).filter(
  (name) => !name.startsWith('@pulang/'),
)

async function bundleEntryPoints(entryPoints: string[]): Promise<void> {
  await build({
    absWorkingDir: import.meta.dirname,
    entryPoints,
    entryNames: '[name]',
    outdir: path.join(import.meta.dirname, 'dist'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    external: EXTERNAL_PACKAGES,
  })
}

export function buildWorkers(): Promise<void> {
  return bundleEntryPoints(['src/workers/*.worker.ts'])
}

export async function buildServer(): Promise<void> {
  await Promise.all([buildWorkers(), bundleEntryPoints(['src/index.ts', 'src/admin.ts'])])
}
