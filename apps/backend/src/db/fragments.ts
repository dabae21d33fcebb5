import { projectToMercator, type Point } from '@pulang/shared/geo/distance'
import sql, { join, type Sql } from 'sql-template-tag'
import type { TimeCursor } from '../lib/pagination'

/** Joins the conditions that are present with AND, so the planner sees only the filters in use. */
export function joinConditions(conditions: (Sql | false | '' | null | undefined)[]): Sql {
  const present = conditions.filter((condition): condition is Sql => Boolean(condition))
  return present.length > 0 ? join(present, ' AND ') : sql`true`
}

/** The keyset condition for `ORDER BY time DESC, id DESC`; `columns` is `time, id`. */
export function buildOlderThanCondition(columns: Sql, cursor: TimeCursor | undefined): Sql {
  return cursor ? sql`(${columns}) < (${cursor[0]}::timestamptz, ${cursor[1]}::uuid)` : sql`true`
}

/** The distance of `sort_point` from `origin` in Mercator metres, which a GiST index can order by. */
export function buildDistanceFrom(origin: Point): Sql {
  const { x, y } = projectToMercator(origin)
  return sql`sort_point <-> point(${x}, ${y})`
}
