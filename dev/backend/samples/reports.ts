import type { SampleContext } from './sample-context'

export function loadSampleReports(_context: SampleContext): Promise<void> {
  return Promise.resolve()
}
