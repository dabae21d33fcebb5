import type { SampleContext } from './sample-context'

export function loadSampleFlags(_context: SampleContext): Promise<void> {
  return Promise.resolve()
}
