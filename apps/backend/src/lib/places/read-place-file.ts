import type { PlaceType } from '@pulang/shared/rules/places'
import { decodeText } from '../tables/read-csv'
import { readOverpass } from './read-overpass'
import { readPlaceTable } from './read-place-table'
import type { SourceEntry } from './source-entry'

/** Reads Overpass JSON, CSV or .xlsx, judged by content. A repeated sourceRef is skipped. */
export async function readPlaceFile(
  content: Buffer,
  defaultType?: PlaceType,
): Promise<SourceEntry[]> {
  const text = decodeText(content)
  const entries = /^\s*(\[\s*)?\{/.test(text)
    ? readOverpass(text)
    : await readPlaceTable(content, defaultType)

  const labelsBySourceRef = new Map<string, string>()
  return entries.map((entry) => {
    if ('skipReason' in entry) return entry
    const firstLabel = labelsBySourceRef.get(entry.sourceRef)
    if (firstLabel) return { label: entry.label, skipReason: `same sourceRef as ${firstLabel}` }
    labelsBySourceRef.set(entry.sourceRef, entry.label)
    return entry
  })
}
