import { privacyApi } from '@pulang/shared/contracts/privacy'
import type { DataExportService } from '../services/data-export-service'
import type { DeletionService } from '../services/deletion-service'
import { defineRoute, type Route } from './route'

export function createPrivacyRoutes(
  deletions: DeletionService,
  dataExport: DataExportService,
): Route[] {
  return [
    defineRoute(privacyApi.requestDeletion, ({ actor }) => deletions.requestDeletion(actor)),
    defineRoute(privacyApi.cancelDeletion, ({ actor }) => deletions.cancelDeletion(actor)),
    defineRoute(privacyApi.downloadRecords, ({ actor }) => dataExport.exportRecords(actor)),
    defineRoute(privacyApi.countPhotos, ({ actor }) => dataExport.countPhotos(actor)),
    defineRoute(privacyApi.downloadPhotos, ({ actor, query }) =>
      dataExport.exportPhotos(actor, query.part),
    ),
  ]
}
