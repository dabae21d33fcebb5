import type { SampleContext } from './sample-context'

export function loadSampleShowcases(_context: SampleContext): Promise<void> {
  return Promise.resolve()
}
