import type { Page } from '@pulang/shared/contracts/endpoint'
import { idSchema } from '@pulang/shared/contracts/fields'
import type { Place, PlacePin, PlacePinsQuery, PlacesQuery } from '@pulang/shared/contracts/places'
import { PLACE_LIMITS } from '@pulang/shared/rules/places'
import { getMinuteOfWeek } from '@pulang/shared/rules/weekly-schedule'
import { z } from 'zod'
import {
  hasPlaceMatching,
  listPlacePins,
  listPlaces,
  type PlaceCriteria,
  type PlaceCursor,
  type SearchTerm,
} from '../db/place-search'
import { findPlace } from '../db/places'
import { requireFound } from '../lib/api-error'
import { parseOptionalPoint } from '../lib/geo/optional-point'
import { distanceCursorSchema, loadPage, mapPage } from '../lib/pagination'
import { toSearchWords } from '../lib/places/place-record'
import type { Context } from './context'
import { toPlace } from './place-views'

const MAX_SEARCH_TERM_COUNT = 6
// Two edits cover a pair of swapped letters.
const MAX_EDIT_COUNT = 2

const nameCursorSchema = z.tuple([z.string().regex(/^[^\0]*$/), idSchema])

/** Reads of places. */
export class DirectoryService {
  constructor(private readonly context: Context) {}

  async listPlaces(query: PlacesQuery): Promise<Page<Place>> {
    const now = this.context.clock.now()
    const criteria = await this.buildCriteria(query, now)
    const cursorSchema: z.ZodType<PlaceCursor> = criteria.origin
      ? distanceCursorSchema
      : nameCursorSchema
    const page = await loadPage(query, {
      cursorSchema,
      listRows: (range) => listPlaces(this.context.database, criteria, range),
      getCursor: (row) => [row.sortKey, row.id],
    })
    return mapPage(page, (row) => toPlace(row, now))
  }

  async listPins(query: PlacePinsQuery): Promise<PlacePin[]> {
    const criteria = await this.buildCriteria(query, this.context.clock.now())
    return listPlacePins(this.context.database, criteria, PLACE_LIMITS.maxPinCount)
  }

  async getPlace(placeId: string): Promise<Place> {
    const { database, clock } = this.context
    return toPlace(requireFound(await findPlace(database, placeId)), clock.now())
  }

  private async buildCriteria(query: PlacePinsQuery, now: Date): Promise<PlaceCriteria> {
    const terms: SearchTerm[] = []
    for (const word of toSearchWords(query.q ?? '').slice(0, MAX_SEARCH_TERM_COUNT)) {
      terms.push(await this.resolveSearchTerm(word))
    }

    return {
      type: query.type,
      state: query.state,
      origin: parseOptionalPoint(query),
      openAtMinute: query.openNow ? getMinuteOfWeek(now) : undefined,
      terms,
    }
  }

  /** Allows the fewest typos that find anything, so an exact match excludes approximate ones. */
  private async resolveSearchTerm(word: string): Promise<SearchTerm> {
    // A word of three or four letters may have one typo; a longer one may have two.
    const editLimit = Math.min(MAX_EDIT_COUNT, Math.floor((word.length - 1) / 2))
    for (let maxEditCount = 0; maxEditCount < editLimit; maxEditCount += 1) {
      const term = { word, maxEditCount }
      if (await hasPlaceMatching(this.context.database, term)) return term
    }
    return { word, maxEditCount: editLimit }
  }
}
