import type { SampleContext } from './sample-context'

export function loadSampleProducts(_context: SampleContext): Promise<void> {
  return Promise.resolve()
}
