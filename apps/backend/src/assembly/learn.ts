import type { Core, Feature } from './feature'

export function assembleLearn(_core: Core): Feature {
  return {}
}
