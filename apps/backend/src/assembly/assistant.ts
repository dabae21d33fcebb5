import type { Core, Feature } from './feature'

export function assembleAssistant(_core: Core): Feature {
  return {}
}
