import pLimit from 'p-limit'
import { ApiError } from '../api-error'
import { createWorkerPool } from '../worker-pool'
import type { FeedDocument, FeedEntry } from './parse-feed'

const PARSE_TIMEOUT_MS = 30_000

// A feed is third-party markup that can take seconds to convert, so it runs on a thread whose
// time and memory are limited.
const feedPool = createWorkerPool<FeedDocument, FeedEntry[]>('feed', {
  idleTimeout: 10_000,
  resourceLimits: { maxOldGenerationSizeMb: 256 },
})
// Queueing here instead of in the pool keeps the wait out of each feed's timeout.
const parseQueue = pLimit(1)

export async function parseFeedInWorker(document: FeedDocument): Promise<FeedEntry[]> {
  try {
    return await parseQueue(() =>
      feedPool.run(document, { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) }),
    )
  } catch {
    throw new ApiError('FEED_UNREADABLE')
  }
}
