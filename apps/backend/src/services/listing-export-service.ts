import { readFile } from 'node:fs/promises'
import type { DownloadedFile } from '@pulang/shared/contracts/endpoint'
import type { Locale } from '@pulang/shared/rules/locale'
import { listExportedListings, measureExportedListings } from '../db/listing-codes'
import { computeRowsPerPart, writeListingsCsv } from '../lib/imports/export-listings'
import { resolveContentPath } from '../paths'
import type { Actor, Context } from './context'

/** The spreadsheets that a lister can download, edit and import. */
export class ListingExportService {
  constructor(private readonly context: Context) {}

  async readTemplate(locale: Locale): Promise<DownloadedFile> {
    const content = await readFile(resolveContentPath('import-templates', `${locale}.csv`))
    return { fileName: 'pulang-template.csv', content }
  }

  async countParts(actor: Actor): Promise<{ count: number }> {
    const { count, maxDescriptionBytes } = await measureExportedListings(
      this.context.database,
      actor.id,
    )
    return { count: Math.ceil(count / computeRowsPerPart(maxDescriptionBytes)) }
  }

  async exportListings(actor: Actor): Promise<DownloadedFile> {
    const listings = await listExportedListings(this.context.database, actor.id)
    return { fileName: 'pulang-pets.csv', content: writeListingsCsv(listings) }
  }

  /** `partNumber` counts from 1. */
  async exportPart(actor: Actor, partNumber: number): Promise<DownloadedFile> {
    const { database } = this.context
    const { maxDescriptionBytes } = await measureExportedListings(database, actor.id)
    const rowCount = computeRowsPerPart(maxDescriptionBytes)
    const range = { offset: (partNumber - 1) * rowCount, rowCount }
    const listings = await listExportedListings(database, actor.id, range)
    return { fileName: `pulang-pets-${partNumber}.csv`, content: writeListingsCsv(listings) }
  }
}
