import { capabilitiesApi } from '@pulang/shared/contracts/capabilities'
import { geoApi } from '@pulang/shared/contracts/geo'
import { photosApi } from '@pulang/shared/contracts/photos'
import { createPhotoFile } from '../../builders/photos'
import { PETALING_JAYA } from '../../builders/points'
import { defineRow, toIdRequest } from '../row'

// Statuses: visitor, stranger, owner, moderator, admin.
export const PLATFORM_ROWS = [
  defineRow(capabilitiesApi.getCapabilities, [200, 200, 200, 200, 200]),
  defineRow(geoApi.locatePoint, [200, 200, 200, 200, 200], () => ({ query: PETALING_JAYA })),
  defineRow(geoApi.listTowns, [200, 200, 200, 200, 200]),
  defineRow(photosApi.uploadPhoto, [401, 201, 201, 201, 201], async () => ({
    file: await createPhotoFile(),
  })),
  defineRow(photosApi.getPhoto, [401, 404, 200, 404, 404], ({ photo }) => toIdRequest(photo)),
  defineRow('GET /media/:key/:fileName', [200, 200, 200, 200, 200], ({ listing }) => ({
    params: { key: listing.cover.key, fileName: 'card.webp' },
  })),
  defineRow('GET /brand/:fileName', [200, 200, 200, 200, 200], () => ({
    params: { fileName: 'pages.css' },
  })),
  defineRow('GET /healthz', [200, 200, 200, 200, 200]),
  defineRow('GET /readyz', [200, 200, 200, 200, 200]),
  defineRow('GET /openapi.json', [200, 200, 200, 200, 200]),
  defineRow('GET /.well-known/apple-app-site-association', [200, 200, 200, 200, 200]),
  defineRow('GET /.well-known/assetlinks.json', [200, 200, 200, 200, 200]),
]
