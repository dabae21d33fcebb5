import { defineScheduledJob } from '../jobs/job'
import { createPlaceRoutes } from '../routes/place-routes'
import { createStaffRoutes } from '../routes/staff-routes'
import { DirectoryService } from '../services/directory-service'
import { PlaceService } from '../services/place-service'
import { StaffService } from '../services/staff-service'
import type { Core, Feature } from './feature'

export function assembleDirectory({ context }: Core): Feature {
  const places = new PlaceService(context)
  return {
    routes: [
      ...createPlaceRoutes(new DirectoryService(context), places),
      ...createStaffRoutes(new StaffService(context)),
    ],
    jobs: [
      defineScheduledJob('refresh_place_schedules', '5 * * * *', () => places.refreshSchedules()),
    ],
  }
}
