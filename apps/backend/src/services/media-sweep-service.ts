import { RETENTION } from '@pulang/shared/rules/privacy'
import { subDays } from 'date-fns/subDays'
import { deleteUnattachedPhotos, filterKeysWithoutRow } from '../db/photo-sweep'
import type { Context } from './context'

const BATCH_SIZE = 500
// An upload writes its files before its row.
const MIN_ORPHAN_AGE_DAYS = 1
const MIN_SUSPICIOUS_ORPHAN_COUNT = 20

export class MediaSweepService {
  constructor(private readonly context: Context) {}

  /** Deleting an enhanced copy detaches its original, which a later batch then deletes. */
  async sweepUnattachedPhotos(): Promise<void> {
    const { database, mediaStore, clock } = this.context
    const createdBefore = subDays(clock.now(), RETENTION.unattachedPhotoDays)
    let photos: { key: string }[]
    do {
      photos = await database.runTransaction((transaction) =>
        deleteUnattachedPhotos(transaction, createdBefore, BATCH_SIZE),
      )
      for (const { key } of photos) await mediaStore.deleteFiles(key)
    } while (photos.length > 0)
  }

  /** Deletes the files that an interrupted upload or erasure left without a row. */
  async sweepOrphanedFiles(): Promise<void> {
    const { database, mediaStore, clock, logger } = this.context
    const orphanKeys: string[] = []
    let storedCount = 0
    for await (const keys of mediaStore.listKeysByShard()) {
      storedCount += keys.length
      orphanKeys.push(...(await filterKeysWithoutRow(database, keys)))
    }

    // A server started on the wrong database would otherwise delete every photo.
    const orphanCount = orphanKeys.length
    if (orphanCount >= MIN_SUSPICIOUS_ORPHAN_COUNT && orphanCount > storedCount / 2) {
      logger.error({ orphanCount, storedCount }, 'sweep skipped: most of MEDIA_DIR has no row')
      return
    }

    const modifiedBefore = subDays(clock.now(), MIN_ORPHAN_AGE_DAYS)
    for (const key of orphanKeys) {
      if ((await mediaStore.getModifiedTime(key)) < modifiedBefore)
        await mediaStore.deleteFiles(key)
    }
  }
}
