import type { SampleContext } from './sample-context'

export function loadSampleListings(_context: SampleContext): Promise<void> {
  return Promise.resolve()
}
