import { z } from 'zod'
import { parseContactAddress } from '../rules/contact'
import { roleSchema } from './account'
import { defineEndpoint } from './endpoint'
import { createTextSchema, idSchema } from './fields'

const staffMemberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  authId: z.string(),
  role: roleSchema,
})
export type StaffMember = z.output<typeof staffMemberSchema>

export const roleChangeSchema = z.object({
  address: createTextSchema(1, 254)
    .refine((address) => parseContactAddress(address) !== undefined)
    .describe('An email address or a Malaysian mobile number'),
  role: roleSchema,
})
export type RoleChange = z.output<typeof roleChangeSchema>

export const staffApi = {
  listStaff: defineEndpoint({
    method: 'get',
    path: '/staff',
    summary: 'List the admins and moderators',
    access: 'admin',
    data: z.array(staffMemberSchema),
  }),
  changeRole: defineEndpoint({
    method: 'put',
    path: '/staff',
    summary: 'Set the role of an existing account; the last admin cannot be removed',
    access: 'admin',
    body: roleChangeSchema,
    data: staffMemberSchema,
  }),
}
