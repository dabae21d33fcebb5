import type { SampleContext } from './sample-context'

export function loadSampleNews(_context: SampleContext): Promise<void> {
  return Promise.resolve()
}
