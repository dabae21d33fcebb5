import { importsApi } from '@pulang/shared/contracts/imports'
import type { ImportPhotoService } from '../services/import-photo-service'
import type { ImportService } from '../services/import-service'
import type { ListingExportService } from '../services/listing-export-service'
import { defineRoute, type Route } from './route'

export function createImportRoutes(
  imports: ImportService,
  importPhotos: ImportPhotoService,
  listingExports: ListingExportService,
): Route[] {
  return [
    defineRoute(importsApi.importListings, ({ actor, file, query, body }) =>
      imports.importListings(actor, file.content, { ...body, ...query }),
    ),
    defineRoute(importsApi.matchPhotos, ({ actor, body }) =>
      importPhotos.matchPhotos(actor, body.fileNames),
    ),
    defineRoute(importsApi.addPhoto, ({ actor, params, file }) =>
      importPhotos.addPhoto(actor, params.id, file.content),
    ),
    defineRoute(importsApi.downloadTemplate, ({ query }) =>
      listingExports.readTemplate(query.locale),
    ),
    defineRoute(importsApi.exportListings, ({ actor, query: { part } }) =>
      part ? listingExports.exportPart(actor, part) : listingExports.exportListings(actor),
    ),
    defineRoute(importsApi.countExportParts, ({ actor }) => listingExports.countParts(actor)),
  ]
}
