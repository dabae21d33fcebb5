import { Directory, File, Paths } from 'expo-file-system'

const FILE_EXTENSION = '.jpg'

// The system may empty its cache at any time, and iOS moves the container on each update, so
// files are kept in the document directory and addressed by id rather than by URI.
function getDirectory(): Directory {
  return new Directory(Paths.document, 'draft-photos')
}

// Decoders and the server detect the format from the content, so PNGs get this extension too.
function getFile(photoId: string): File {
  return new File(getDirectory(), `${photoId}${FILE_EXTENSION}`)
}

export async function savePhotoFile(photoId: string, sourceUri: string): Promise<void> {
  getDirectory().create({ idempotent: true })
  await new File(sourceUri).copy(getFile(photoId))
}

/** Returns null if the file no longer exists. */
export function getPhotoFileUri(photoId: string): Promise<string | null> {
  const file = getFile(photoId)
  return Promise.resolve(file.exists ? file.uri : null)
}

export function listPhotoFileIds(): Promise<string[]> {
  const directory = getDirectory()
  return Promise.resolve(
    directory.exists ? directory.list().map(({ name }) => name.replace(FILE_EXTENSION, '')) : [],
  )
}

export function deletePhotoFile(photoId: string): Promise<void> {
  getFile(photoId).delete()
  return Promise.resolve()
}
