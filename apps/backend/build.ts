import { buildWorkers, bundleEntryPoints } from './bundler'

await Promise.all([buildWorkers(), bundleEntryPoints(['src/index.ts', 'src/admin.ts'])])
