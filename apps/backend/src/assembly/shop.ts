import type { Core, Feature } from './feature'

export function assembleShop(_core: Core): Feature {
  return {}
}
