import type { ParsedRow } from './parse-spreadsheet'

function groupByName<Item>(items: Item[], getName: (item: Item) => string): Map<string, Item[]> {
  const groups = new Map<string, Item[]>()
  for (const item of items) {
    const name = getName(item).toLowerCase()
    const group = groups.get(name) ?? []
    group.push(item)
    if (name) groups.set(name, group)
  }
  return groups
}

/**
 * Maps each row that has no code to the id of the listing with its name. The id is null if several
 * listings or several rows have that name.
 */
export function findNamesakes(
  rows: ParsedRow[],
  listings: { id: string; name: string }[],
): Map<ParsedRow, string | null> {
  const listingsByName = groupByName(listings, ({ name }) => name)
  const namesakeIds = new Map<ParsedRow, string | null>()
  for (const [name, namedRows] of groupByName(rows, ({ values }) => values.name ?? '')) {
    const [listing, otherListing] = listingsByName.get(name) ?? []
    if (!listing) continue
    const isUnique = namedRows.length === 1 && !otherListing
    for (const row of namedRows) {
      if (row.code === null) namesakeIds.set(row, isUnique ? listing.id : null)
    }
  }
  return namesakeIds
}
