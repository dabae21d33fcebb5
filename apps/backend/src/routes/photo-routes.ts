import { photosApi } from '@pulang/shared/contracts/photos'
import type { PhotoService } from '../services/photo-service'
import { defineRoute, type Route } from './route'

export function createPhotoRoutes(photos: PhotoService): Route[] {
  return [
    defineRoute(photosApi.uploadPhoto, ({ actor, file, body }) =>
      photos.createPhoto(actor, file.content, body),
    ),
    defineRoute(photosApi.getPhoto, ({ actor, params }) => photos.getOwnPhoto(actor, params.id)),
  ]
}
