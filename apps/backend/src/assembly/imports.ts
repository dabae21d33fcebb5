import type { Core, Feature } from './feature'

export function assembleImports(_core: Core): Feature {
  return {}
}
