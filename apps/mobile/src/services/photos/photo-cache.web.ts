// Photos are served as immutable for a year, so the browser's HTTP cache retains and evicts them.

export function resolvePhotoSource(photoUrl: string): string {
  return photoUrl
}

export function retainPhoto(): Promise<void> {
  return Promise.resolve()
}

export function prunePhotoCache(): void {}
