import { IMPORT_LIMITS } from '@pulang/shared/rules/imports'
import type { ListingStatus } from '@pulang/shared/rules/listing-lifecycle'
import type { StoredListingFields } from '../listings/listing-record'
import { formatEpochDay } from '../malaysia-date'
import { writeCsv, type CsvCell } from '../tables/write-csv'

export interface ExportedListing extends StoredListingFields {
  id: string
  code: string | null
  visibleStatus: ListingStatus
}

// The cells other than the description, at their longest and at four bytes a character.
const MAX_SHORT_CELLS_BYTES = 1100

function formatAnswer(answer: boolean | null): string {
  if (answer === null) return 'not sure'
  return answer ? 'yes' : 'no'
}

const CELL_FORMATTERS: Record<string, (listing: ExportedListing) => CsvCell> = {
  // An import accepts the id of one of the lister's own listings in place of a code.
  Code: ({ code, id }) => code ?? id,
  Name: ({ name }) => name,
  Species: ({ species }) => species,
  Breed: ({ breed }) => breed,
  // Unlike an age, a date stays true however long the file is kept.
  'Date of birth (estimated)': ({ birthDay }) =>
    birthDay === null ? null : formatEpochDay(birthDay),
  Gender: ({ gender }) => gender,
  Colours: ({ colours }) => colours.join(', '),
  Vaccinated: ({ vaccinated }) => formatAnswer(vaccinated),
  Spayed: ({ spayed }) => formatAnswer(spayed),
  State: ({ state }) => state,
  City: ({ city }) => city,
  Description: ({ description }) => description,
  Quantity: ({ groupSize }) => groupSize,
  'Fee (RM)': ({ feeSen }) => feeSen / 100,
  Status: ({ visibleStatus }) => visibleStatus,
}

export function writeListingsCsv(listings: ExportedListing[]): Buffer {
  const formatters = Object.values(CELL_FORMATTERS)
  const rows = listings.map((listing) => formatters.map((formatCell) => formatCell(listing)))
  return writeCsv(Object.keys(CELL_FORMATTERS), rows)
}

/** Returns how many rows a file can have and still be imported. */
export function computeRowsPerPart(maxDescriptionBytes: number): number {
  const { maxAnimalCount, maxFileBytes } = IMPORT_LIMITS
  const maxRowBytes = maxDescriptionBytes + MAX_SHORT_CELLS_BYTES
  return Math.min(maxAnimalCount, Math.floor(maxFileBytes / maxRowBytes))
}
