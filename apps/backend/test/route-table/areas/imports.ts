import { importsApi } from '@pulang/shared/contracts/imports'
import { buildPetsCsv } from '../../builders/imports'
import { createPhotoFile } from '../../builders/photos'
import { defineRow, toIdRequest } from '../row'

// Statuses: visitor, stranger, owner, moderator, admin.
export const IMPORT_ROWS = [
  defineRow(importsApi.importListings, [401, 200, 200, 200, 200], () => ({
    file: new File([buildPetsCsv()], 'pets.csv'),
  })),
  defineRow(importsApi.downloadTemplate, [200, 200, 200, 200, 200]),
  defineRow(importsApi.countExportParts, [401, 200, 200, 200, 200]),
  defineRow(importsApi.exportListings, [401, 200, 200, 200, 200]),
  defineRow(importsApi.matchPhotos, [401, 200, 200, 200, 200], () => ({
    body: { fileNames: ['C1.jpg'] },
  })),
  defineRow(importsApi.addPhoto, [401, 404, 200, 404, 404], async ({ draft }) => ({
    ...toIdRequest(draft),
    file: await createPhotoFile(),
  })),
]
