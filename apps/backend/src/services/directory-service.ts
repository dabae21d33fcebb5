import type { Page } from '@pulang/shared/contracts/endpoint'
import { idSchema, pointSchema } from '@pulang/shared/contracts/fields'
import type { Place, PlacePin, PlacePinsQuery, PlacesQuery } from '@pulang/shared/contracts/places'
import { PLACE_LIMITS } from '@pulang/shared/rules/places'
import { getMinuteOfWeek, getOpenStatus } from '@pulang/shared/rules/weekly-schedule'
import { z } from 'zod'
import {
  hasPlaceMatching,
  listPlacePins,
  listPlaces,
  type PlaceCriteria,
  type PlaceCursor,
  type SearchTerm,
} from '../db/place-search'
import { findPlace, type PlaceRow } from '../db/places'
import { parseInput, requireFound } from '../lib/api-error'
import { buildPage, decodeCursor, distanceCursorSchema } from '../lib/pagination'
import { toSearchWords } from '../lib/places/place-record'
import type { Context } from './context'

const MAX_SEARCH_TERM_COUNT = 6
// Two edits cover a pair of swapped letters.
const MAX_EDIT_COUNT = 2

const nameCursorSchema = z.tuple([z.string().regex(/^[^\0]*$/), idSchema])

export function toPlace(row: PlaceRow, now: Date): Place {
  return {
    id: row.id,
    type: row.type,
    name: row.name,
    address: row.address,
    city: row.city,
    state: row.state,
    lat: row.lat,
    lng: row.lng,
    phone: row.phone,
    hours: row.hours,
    services: row.services,
    sourceRef: row.sourceRef,
    version: row.version,
    schedule: row.schedule,
    openStatus: getOpenStatus(row.schedule, getMinuteOfWeek(now)),
  }
}

/** Reads of places. */
export class DirectoryService {
  constructor(private readonly context: Context) {}

  async listPlaces(query: PlacesQuery): Promise<Page<Place>> {
    const now = this.context.clock.now()
    const criteria = await this.buildCriteria(query, now)
    const cursorSchema = criteria.origin ? distanceCursorSchema : nameCursorSchema
    const cursor = decodeCursor<PlaceCursor>(query.cursor, cursorSchema)
    const rows = await listPlaces(this.context.database, criteria, cursor, query.limit + 1)
    return buildPage(rows, query.limit, {
      getCursor: (row) => [row.sortKey, row.id],
      toItem: (row) => toPlace(row, now),
    })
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
    const hasOrigin = query.lat !== undefined || query.lng !== undefined
    return {
      type: query.type,
      state: query.state,
      origin: hasOrigin ? parseInput(pointSchema, query) : undefined,
      openAtMinute: query.openNow ? getMinuteOfWeek(now) : undefined,
      terms,
    }
  }

  /** Allows the fewest typos that find anything, so a correct word is never buried in near misses. */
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
