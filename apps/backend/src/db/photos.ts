import type { OwnPhoto, Photo } from '@pulang/shared/contracts/photos'
import sql, { type Sql } from 'sql-template-tag'
import type { Queryable, Transaction } from './database'

export type PhotoRow = Omit<Photo, 'url'>
export type OwnPhotoRow = Omit<OwnPhoto, 'url'>

/** `public` may sit in shared caches, `private` may not, and `hidden` is not served. */
export type PhotoVisibility = 'public' | 'private' | 'hidden'

/** The record that shows a photo, for example `{ type: 'listing', id }`. */
export interface PhotoSubject {
  type: string
  id: string
}

const OWN_PHOTO_COLUMNS = sql`
  id, owner_id, key, placeholder, width, height, enhanced, cuteness_score, cuteness_tips, created_at`

/** A subquery that gives the `PhotoRow[]` for a `uuid[]` expression, in array order. */
export function buildPhotosJson(photoIds: Sql): Sql {
  return sql`(
    SELECT coalesce(json_agg(json_build_object(
      'id', photos.id, 'key', photos.key, 'placeholder', photos.placeholder,
      'width', photos.width, 'height', photos.height
    ) ORDER BY array_position(${photoIds}, photos.id)), '[]')
    FROM photos WHERE photos.id = ANY(${photoIds}))`
}

/** The `PhotoRow` for a `uuid` expression, or NULL. */
export function buildPhotoJson(photoId: Sql): Sql {
  return sql`CASE WHEN ${photoId} IS NOT NULL THEN ${buildPhotosJson(sql`ARRAY[${photoId}]`)} -> 0 END`
}

/** The `PhotoReference` for a `uuid` expression, or NULL. */
export function buildPhotoReferenceJson(photoId: Sql): Sql {
  return sql`(
    SELECT json_build_object('key', key, 'placeholder', placeholder)
    FROM photos WHERE photos.id = ${photoId})`
}

/** Returns undefined if the id is taken. */
export function insertPhoto(
  database: Queryable,
  photo: PhotoRow & { ownerId: string; enhanced: boolean; createdAt: Date },
): Promise<OwnPhotoRow | undefined> {
  return database.queryOptional(sql`
    INSERT INTO photos (id, owner_id, key, placeholder, width, height, enhanced, created_at)
    VALUES (${photo.id}, ${photo.ownerId}, ${photo.key}, ${photo.placeholder},
      ${photo.width}, ${photo.height}, ${photo.enhanced}, ${photo.createdAt})
    ON CONFLICT (id) DO NOTHING
    RETURNING ${OWN_PHOTO_COLUMNS}`)
}

export function findPhoto(database: Queryable, photoId: string): Promise<OwnPhotoRow | undefined> {
  return database.queryOptional(sql`SELECT ${OWN_PHOTO_COLUMNS} FROM photos WHERE id = ${photoId}`)
}

/** Returns the photos that `ownerId` owns, in `photoIds` order, locked against deletion. */
export function lockOwnedPhotos(
  transaction: Transaction,
  ownerId: string,
  photoIds: string[],
): Promise<PhotoRow[]> {
  return transaction.queryRows(sql`
    SELECT id, key, placeholder, width, height FROM photos
    WHERE id = ANY(${photoIds}::uuid[]) AND owner_id = ${ownerId}
    ORDER BY array_position(${photoIds}::uuid[], id)
    FOR KEY SHARE`)
}

/** A hidden attachment stays, so deleting a hidden item does not make its photos servable again. */
export async function detachPhotos(transaction: Transaction, subject: PhotoSubject): Promise<void> {
  await transaction.execute(sql`
    DELETE FROM photo_attachments
    WHERE subject_type = ${subject.type} AND subject_id = ${subject.id} AND visibility <> 'hidden'`)
}

export async function replaceAttachments(
  transaction: Transaction,
  subject: PhotoSubject,
  photoIds: string[],
  visibility: PhotoVisibility,
): Promise<void> {
  await detachPhotos(transaction, subject)
  await transaction.execute(sql`
    INSERT INTO photo_attachments (subject_type, subject_id, photo_id, visibility)
    SELECT ${subject.type}, ${subject.id}, unnest(${photoIds}::uuid[]), ${visibility}
    ON CONFLICT DO NOTHING`)
}

export async function updatePhotoVisibility(
  transaction: Transaction,
  subject: PhotoSubject,
  visibility: PhotoVisibility,
): Promise<void> {
  await transaction.execute(sql`
    UPDATE photo_attachments SET visibility = ${visibility}
    WHERE subject_type = ${subject.type} AND subject_id = ${subject.id}`)
}

export async function findPhotoVisibility(
  database: Queryable,
  key: string,
): Promise<PhotoVisibility | undefined> {
  const row = await database.queryOptional<{ visibility: PhotoVisibility }>(
    sql`
      SELECT CASE
        WHEN NOT users.is_active OR bool_or(visibility = 'hidden') THEN 'hidden'
        WHEN bool_or(visibility = 'public') THEN 'public'
        ELSE 'private'
      END AS visibility
      FROM photos
      LEFT JOIN users ON users.id = photos.owner_id
      LEFT JOIN photo_attachments ON photo_attachments.photo_id = photos.id
      WHERE photos.key = ${key}
      GROUP BY users.is_active`,
    { prepared: true },
  )
  return row?.visibility
}
