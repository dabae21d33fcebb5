import type { Core, Feature } from './feature'

export function assembleChat(_core: Core): Feature {
  return {}
}
