import type { Core, Feature } from './feature'

export function assembleReports(_core: Core): Feature {
  return {}
}
