import { readFile } from 'node:fs/promises'
import type { DownloadedFile } from '@pulang/shared/contracts/endpoint'
import type { Locale } from '@pulang/shared/rules/locale'
import { listExportedListings } from '../db/listing-codes'
import { writeListingsCsv } from '../lib/imports/export-listings'
import { resolveContentPath } from '../paths'
import type { Actor, Context } from './context'

/** The spreadsheets that a lister can download, edit and import. */
export class ListingExportService {
  constructor(private readonly context: Context) {}

  async readTemplate(locale: Locale): Promise<DownloadedFile> {
    const content = await readFile(resolveContentPath('import-templates', `${locale}.csv`))
    return { fileName: 'pulang-template.csv', content }
  }

  async exportListings(actor: Actor): Promise<DownloadedFile> {
    const listings = await listExportedListings(this.context.database, actor.id)
    return { fileName: 'pulang-pets.csv', content: writeListingsCsv(listings) }
  }
}
