import type { Core, Feature } from './feature'

export function assembleDirectory(_core: Core): Feature {
  return {}
}
