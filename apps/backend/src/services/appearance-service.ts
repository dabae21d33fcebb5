import { PHOTO_FILE_NAMES } from '@pulang/shared/rules/photos'
import type { Queryable } from '../db/database'
import { enqueueJob, type JobType } from '../db/job-queue'
import { findDescriptors, insertDescriptor, listUndescribedPhotos } from '../db/photo-descriptors'
import { compareDescriptors } from '../lib/vision/descriptor'
import type { VisionPool } from '../lib/vision/vision-pool'
import type { Context } from './context'

export const DESCRIBE_PHOTO_JOB: JobType<{ photoId: string }> = { name: 'describe_photo' }

// One description runs at a time, so a backlog holds one job slot and puts at most one task ahead
// of a Cuteness Meter request.
const QUEUE_NAME = 'photo_descriptions'
// A smaller photo shows too little of the animal to compare.
const MIN_PHOTO_EDGE = 128

/** Schedules a descriptor for each of `photoIds` that lacks one. */
export async function enqueuePhotoDescriptions(
  database: Queryable,
  photoIds: string[],
): Promise<void> {
  for (const { id } of await listUndescribedPhotos(database, photoIds, MIN_PHOTO_EDGE)) {
    await enqueueJob(database, DESCRIBE_PHOTO_JOB, { photoId: id }, { queueName: QUEUE_NAME })
  }
}

/**
 * Returns, by candidate id, the similarity of the closest pair of photos, from 0 to 1. A candidate
 * is absent while either side has no descriptor. The value is for ranking, never for display.
 */
export async function findAppearanceSimilarities(
  database: Queryable,
  photoIds: string[],
  candidates: { id: string; photoIds: string[] }[],
): Promise<Map<string, number>> {
  const candidatePhotoIds = candidates.flatMap((candidate) => candidate.photoIds)
  const descriptors = await findDescriptors(database, [...photoIds, ...candidatePhotoIds])
  const getDescriptors = (ids: string[]): Int8Array[] =>
    ids.map((id) => descriptors.get(id)).filter((descriptor) => descriptor !== undefined)

  const similarities = new Map<string, number>()
  for (const candidate of candidates) {
    const pairSimilarities = getDescriptors(photoIds).flatMap((own) =>
      getDescriptors(candidate.photoIds).map((other) => compareDescriptors(own, other)),
    )
    if (pairSimilarities.length > 0) similarities.set(candidate.id, Math.max(...pairSimilarities))
  }
  return similarities
}

export class AppearanceService {
  constructor(
    private readonly context: Context,
    private readonly vision: VisionPool,
  ) {}

  async describePhoto(photoId: string): Promise<void> {
    const { database, mediaStore } = this.context
    const [photo] = await listUndescribedPhotos(database, [photoId], MIN_PHOTO_EDGE)
    if (!photo) return
    const content = await mediaStore.readFile(photo.key, PHOTO_FILE_NAMES.full)
    await insertDescriptor(database, photoId, await this.vision.runTask('describeAnimal', content))
  }
}
