import type { SampleContext } from './sample-context'

export function loadSampleConversations(_context: SampleContext): Promise<void> {
  return Promise.resolve()
}
