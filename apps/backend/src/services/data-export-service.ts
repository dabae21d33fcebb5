import type { DownloadedFile } from '@pulang/shared/contracts/endpoint'
import { PHOTO_FILE_NAMES } from '@pulang/shared/rules/photos'
import { PHOTOS_PER_ARCHIVE } from '@pulang/shared/rules/privacy'
import { zipSync } from 'fflate'
import {
  countOwnPhotos,
  listOwnPhotos,
  listPersonalData,
  WITHHELD_REFERENCES,
} from '../db/personal-data'
import type { Actor, Context } from './context'

/** "Download my data". */
export class DataExportService {
  constructor(private readonly context: Context) {}

  async exportRecords(actor: Actor): Promise<DownloadedFile> {
    const { database, clock } = this.context
    const sections = await listPersonalData(database, actor.id)
    const records = { exportedAt: clock.now(), ...sections, withheld: WITHHELD_REFERENCES }
    return { fileName: 'pulang-data.json', content: Buffer.from(JSON.stringify(records, null, 2)) }
  }

  countPhotos(actor: Actor): Promise<{ count: number }> {
    return countOwnPhotos(this.context.database, actor.id)
  }

  /** Each file is named by the photo id that the records use. `partNumber` counts from 1. */
  async exportPhotos(actor: Actor, partNumber: number): Promise<DownloadedFile> {
    const { database, mediaStore } = this.context
    const range = { offset: (partNumber - 1) * PHOTOS_PER_ARCHIVE, rowCount: PHOTOS_PER_ARCHIVE }
    const files: Record<string, Uint8Array> = {}
    for (const { id, key } of await listOwnPhotos(database, actor.id, range)) {
      files[`${id}.jpg`] = await mediaStore.readFile(key, PHOTO_FILE_NAMES.full)
    }
    // JPEG files are already compressed.
    return { fileName: `pulang-photos-${partNumber}.zip`, content: zipSync(files, { level: 0 }) }
  }
}
