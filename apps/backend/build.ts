import { buildServer } from './bundler'

await buildServer()
