import { isBlankCell, normalizeNumber } from '../tables/cells'
import type { Table } from '../tables/read-table'
import type { TableRow } from '../tables/sheet'

// Animal Shelter Manager (sheltermanager.com) exports CSV with these conventions.

const PRIVATE_HEADER_PATTERN =
  /^(ORIGINALOWNER|CURRENTOWNER|PERSON|LOG|ANIMALHIDDENDETAILS|ANIMALPICKUPADDRESS)/i
// Movement 1 is an adoption and 3 to 8 are other departures. A fostered animal (2) is adoptable.
const DEPARTURE_PATTERN = /^[13-8]$/
const YES_PATTERN = /^(1|y|yes|true)$/i

export interface AnimalRow extends TableRow {
  isUnavailable?: boolean
}

export function isShelterManagerExport(headers: string[]): boolean {
  const names = headers.map((header) => header.toUpperCase())
  return names.includes('ANIMALCODE') && names.includes('ANIMALNAME')
}

export function isPrivateHeader(header: string): boolean {
  return PRIVATE_HEADER_PATTERN.test(header)
}

/** One animal spans several rows that repeat its code. A blank cell never overwrites a value. */
function mergeRowsByCode({ headers, rows }: Table, codeIndex: number): TableRow[] {
  const isPrivate = headers.map(isPrivateHeader)
  const animals = new Map<string | number, TableRow>()
  for (const { rowNumber, cells } of rows) {
    const key = cells[codeIndex]?.toUpperCase() || rowNumber
    const animal = animals.get(key) ?? { rowNumber, cells: headers.map(() => '') }
    cells.forEach((cell, index) => {
      if (!isPrivate[index] && !isBlankCell(cell)) animal.cells[index] = cell
    })
    animals.set(key, animal)
  }
  return [...animals.values()]
}

/** Returns one row for each animal, without the contents of private columns. */
export function readShelterManagerRows(table: Table): AnimalRow[] {
  const names = table.headers.map((header) => header.toUpperCase())

  return mergeRowsByCode(table, names.indexOf('ANIMALCODE')).map(({ rowNumber, cells }) => {
    const getCell = (name: string): string => normalizeNumber(cells[names.indexOf(name)] ?? '')
    const breeds = new Set([getCell('ANIMALBREED1'), getCell('ANIMALBREED2')].filter(Boolean))
    const derivedCells: Record<string, string> = {
      ANIMALBREED1: [...breeds].join(' / '),
      ANIMALNEUTERED: getCell('ANIMALNEUTEREDDATE') ? 'Y' : getCell('ANIMALNEUTERED'),
    }
    const hasDeparted =
      DEPARTURE_PATTERN.test(getCell('MOVEMENTTYPE')) && !getCell('MOVEMENTRETURNDATE')
    return {
      rowNumber,
      cells: cells.map((cell, index) => derivedCells[names[index] ?? ''] ?? cell),
      isUnavailable:
        hasDeparted ||
        getCell('ANIMALDECEASEDDATE') !== '' ||
        YES_PATTERN.test(getCell('ANIMALNOTFORADOPTION')) ||
        YES_PATTERN.test(getCell('ANIMALNONSHELTER')),
    }
  })
}
