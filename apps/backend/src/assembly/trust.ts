import type { Core, Feature } from './feature'

export function assembleTrust(_core: Core): Feature {
  return {}
}
