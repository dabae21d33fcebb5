import { staffApi } from '@pulang/shared/contracts/staff'
import type { StaffService } from '../services/staff-service'
import { defineRoute, type Route } from './route'

export function createStaffRoutes(staff: StaffService): Route[] {
  return [
    defineRoute(staffApi.listStaff, () => staff.listStaff()),
    defineRoute(staffApi.changeRole, ({ actor, body }) => staff.changeRole(actor, body)),
  ]
}
