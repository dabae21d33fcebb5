import { createImportRoutes } from '../routes/import-routes'
import { ImportPhotoService } from '../services/import-photo-service'
import { ImportService } from '../services/import-service'
import { ListingExportService } from '../services/listing-export-service'
import type { Core, Feature } from './feature'

export function assembleImports({ context, photos }: Core): Feature {
  return {
    routes: createImportRoutes(
      new ImportService(context),
      new ImportPhotoService(context, photos),
      new ListingExportService(context),
    ),
  }
}
