import { idSchema } from '@pulang/shared/contracts/fields'
import { PHOTO_FILE_NAMES } from '@pulang/shared/rules/photos'
import { Router } from 'express'
import { z } from 'zod'
import { requireFound } from '../lib/api-error'
import { GRANT_KEY_PREFIX, type PhotoGrantService } from '../services/photo-grant-service'

const paramsSchema = z.object({ id: idSchema, fileName: z.enum(PHOTO_FILE_NAMES) })

export function createPhotoGrantRouter(grants: PhotoGrantService): Router {
  return Router().get(`/media/${GRANT_KEY_PREFIX}:id/:fileName`, async (request, response) => {
    const { id, fileName } = requireFound(paramsSchema.safeParse(request.params).data)
    const root = await grants.resolveDirectory(id)
    response.setHeader('Cache-Control', 'no-store')
    response.sendFile(fileName, { root, cacheControl: false })
  })
}
