import { Directory, File, Paths } from 'expo-file-system'

// The system may empty its cache at any time, and iOS moves the container on each update, so
// files are kept in the document directory and addressed by id rather than by URI.
function getDirectory(): Directory {
  return new Directory(Paths.document, 'draft-photos')
}

export async function savePhotoFile(photoId: string, sourceUri: string): Promise<void> {
  const directory = getDirectory()
  directory.create({ idempotent: true })
  await new File(sourceUri).copy(new File(directory, photoId))
}

/** Returns null if the file no longer exists. */
export function getPhotoFileUri(photoId: string): Promise<string | null> {
  const file = new File(getDirectory(), photoId)
  return Promise.resolve(file.exists ? file.uri : null)
}

export function listPhotoFileIds(): Promise<string[]> {
  const directory = getDirectory()
  return Promise.resolve(directory.exists ? directory.list().map(({ name }) => name) : [])
}

export function deletePhotoFile(photoId: string): Promise<void> {
  new File(getDirectory(), photoId).delete()
  return Promise.resolve()
}
