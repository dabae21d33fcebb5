import type {
  Guide,
  GuideFields,
  ManagedGuide,
  ManagedGuideCard,
} from '@pulang/shared/contracts/guides'
import type { Locale } from '@pulang/shared/rules/locale'
import sql from 'sql-template-tag'
import type { BundledGuide } from '../lib/guides/bundled-guides'
import { countRows } from './counts'
import type { Queryable, Transaction } from './database'

const MANAGED_COLUMNS = sql`
  id, slug, origin, category, picture, translations, is_published, version, updated_at`
const DISPLAY_ORDER = sql`ORDER BY sort_index, created_at, id`

export function listPublishedGuides(database: Queryable, locale: Locale): Promise<Guide[]> {
  return database.queryRows(
    sql`
      SELECT id, slug, category, picture, locale, title, summary, body, updated_at
      FROM guides,
        LATERAL (
          SELECT CASE WHEN translations -> ${locale}::text ->> 'title' = '' THEN 'en' ELSE ${locale} END
        ) AS shown (locale),
        jsonb_to_record(translations -> locale) AS translation (title text, summary text, body text)
      WHERE is_published
      ${DISPLAY_ORDER}`,
    { prepared: true },
  )
}

export function listManagedGuides(database: Queryable): Promise<ManagedGuideCard[]> {
  return database.queryRows(sql`
    SELECT id, origin, category, picture, is_published,
      (SELECT jsonb_object_agg(key, value -> 'title') FROM jsonb_each(translations)) AS titles
    FROM guides ${DISPLAY_ORDER}`)
}

export function findGuide(database: Queryable, guideId: string): Promise<ManagedGuide | undefined> {
  return database.queryOptional(sql`SELECT ${MANAGED_COLUMNS} FROM guides WHERE id = ${guideId}`)
}

export async function countGuides(database: Queryable): Promise<number> {
  return countRows(database, sql`guides`)
}

export function insertCustomGuide(
  transaction: Transaction,
  guide: GuideFields & { id: string },
  now: Date,
): Promise<ManagedGuide> {
  return transaction.queryOne(sql`
    INSERT INTO guides
      (id, slug, origin, category, picture, translations, is_published, created_at, updated_at)
    VALUES (${guide.id}, ${guide.id}, 'custom', ${guide.category}, ${guide.picture},
      ${JSON.stringify(guide.translations)}, ${guide.isPublished}, ${now}, ${now})
    RETURNING ${MANAGED_COLUMNS}`)
}

export function updateGuide(
  transaction: Transaction,
  guide: ManagedGuide,
  now: Date,
): Promise<ManagedGuide> {
  return transaction.queryOne(sql`
    UPDATE guides SET origin = ${guide.origin}, category = ${guide.category},
      picture = ${guide.picture}, translations = ${JSON.stringify(guide.translations)},
      is_published = ${guide.isPublished}, version = version + 1, updated_at = ${now}
    WHERE id = ${guide.id}
    RETURNING ${MANAGED_COLUMNS}`)
}

export async function deleteGuide(transaction: Transaction, guideId: string): Promise<void> {
  await transaction.execute(sql`DELETE FROM guides WHERE id = ${guideId}`)
}

/** Inserts new bundled guides, and updates the changed ones that no admin has edited. */
export async function upsertBundledGuides(
  transaction: Transaction,
  guides: BundledGuide[],
  now: Date,
): Promise<void> {
  const rows = guides.map((guide, index) => ({ ...guide, index }))
  await transaction.execute(sql`
    INSERT INTO guides
      (id, slug, origin, category, picture, translations, sort_index, created_at, updated_at)
    SELECT gen_random_uuid(), slug, 'bundled', category, picture, translations, index, ${now}, ${now}
    FROM jsonb_to_recordset(${JSON.stringify(rows)})
      AS bundled (slug text, category text, picture text, translations jsonb, index integer)
    ON CONFLICT (slug) DO UPDATE SET category = excluded.category, picture = excluded.picture,
      translations = excluded.translations, sort_index = excluded.sort_index,
      version = guides.version + 1, updated_at = excluded.updated_at
    WHERE guides.origin = 'bundled'
      AND (guides.category, guides.picture, guides.translations, guides.sort_index)
        <> (excluded.category, excluded.picture, excluded.translations, excluded.sort_index)`)
}

/** Deletes the guides that are no longer bundled. An edited one is kept as a custom guide. */
export async function deleteObsoleteGuides(
  transaction: Transaction,
  bundledSlugs: string[],
): Promise<void> {
  const isObsolete = sql`slug <> ALL(${bundledSlugs}::text[])`
  await transaction.execute(sql`DELETE FROM guides WHERE origin = 'bundled' AND ${isObsolete}`)
  await transaction.execute(
    sql`UPDATE guides SET origin = 'custom' WHERE origin = 'edited' AND ${isObsolete}`,
  )
}
