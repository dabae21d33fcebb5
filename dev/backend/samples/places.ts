import type { SampleContext } from './sample-context'

export function loadSamplePlaces(_context: SampleContext): Promise<void> {
  return Promise.resolve()
}
