import { PHOTO_FILE_NAMES } from '@pulang/shared/rules/photos'
import { Router } from 'express'
import { ApiError } from '../lib/api-error'
import { LINK_PREVIEW } from '../lib/photos/encode-photo'
import { PHOTO_KEY_PATTERN } from '../lib/photos/media-store'
import type { PhotoService } from '../services/photo-service'

const FILE_NAMES: string[] = [...Object.values(PHOTO_FILE_NAMES), LINK_PREVIEW.fileName]

// Shared caches revalidate on every request, so hiding takes effect at once; devices keep their copy.
const PUBLIC_CACHE_CONTROL = 'public, max-age=31536000, s-maxage=0, immutable'
const PRIVATE_CACHE_CONTROL = 'private, max-age=31536000, immutable'

export function createMediaRouter(photos: PhotoService): Router {
  return Router().get('/media/:key/:fileName', async (request, response) => {
    const { key, fileName } = request.params
    const isValidPath = PHOTO_KEY_PATTERN.test(key) && FILE_NAMES.includes(fileName)
    if (!isValidPath) throw new ApiError('NOT_FOUND')
    const { directory, isPublic } = await photos.prepareFile(key, fileName)
    response.setHeader('Cache-Control', isPublic ? PUBLIC_CACHE_CONTROL : PRIVATE_CACHE_CONTROL)
    response.sendFile(fileName, { root: directory, cacheControl: false })
  })
}
