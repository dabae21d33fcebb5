import { Directory, File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { Platform } from 'react-native'
import { v5 } from 'uuid'

// On iOS, expo-image's disk cache expires after a week and has no setting for that, so photos
// that were shown are copied out of it. Android evicts by size only.
const NEEDS_COPIES = Platform.OS === 'ios'
const MAX_COPY_COUNT = 1500

// Resolved once per URL, so that an image's source does not change while it is on screen.
const resolvedSources = new Map<string, string>()

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'offline-photos')
}

function listCopies(): File[] {
  const directory = getDirectory()
  return directory.exists ? directory.list().filter((entry) => entry instanceof File) : []
}

function getCopy(photoUrl: string): File {
  return new File(getDirectory(), `${v5(photoUrl, v5.URL)}.img`)
}

/** Returns the URI of the photo's offline copy, or `photoUrl` if it has none. */
export function resolvePhotoSource(photoUrl: string): string {
  if (!NEEDS_COPIES) return photoUrl
  if (!resolvedSources.has(photoUrl)) {
    const copy = getCopy(photoUrl)
    resolvedSources.set(photoUrl, copy.exists ? copy.uri : photoUrl)
  }
  return resolvedSources.get(photoUrl) ?? photoUrl
}

/** Keeps a photo that has just loaded readable offline. */
export async function retainPhoto(photoUrl: string): Promise<void> {
  if (!NEEDS_COPIES) return
  try {
    const copy = getCopy(photoUrl)
    const cachePath = copy.exists ? null : await Image.getCachePathAsync(photoUrl)
    if (!cachePath) return
    getDirectory().create({ idempotent: true })
    await new File(`file://${cachePath}`).copy(copy)
  } catch {
    // A full disk or a concurrent copy only means that the photo is downloaded again later.
  }
}

/** Deletes the oldest copies beyond `maxCount`. */
export function prunePhotoCache(maxCount = MAX_COPY_COUNT): void {
  const copies = listCopies()
  if (copies.length <= maxCount) return
  const newestFirst = copies
    .map((file) => ({ file, lastModified: file.lastModified ?? 0 }))
    .sort((first, second) => second.lastModified - first.lastModified)
  for (const { file } of newestFirst.slice(maxCount)) file.delete()
  resolvedSources.clear()
}
