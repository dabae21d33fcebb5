import { z } from 'zod'
import { ROLES } from '../rules/roles'
import { defineEndpoint } from './endpoint'
import { createTextSchema, idSchema, localeSchema, stateSchema, timestampSchema } from './fields'
import { notificationCategorySchema } from './notifications'

export const LISTER_TYPES = ['individual', 'rescuer', 'shelter'] as const
export const roleSchema = z.enum(ROLES)

export const profileSchema = z.object({
  displayName: createTextSchema(2, 40),
  listerType: z.enum(LISTER_TYPES),
  state: stateSchema.nullable(),
})
export type Profile = z.output<typeof profileSchema>

const accountSettingsSchema = profileSchema.extend({
  locale: localeSchema,
  pushOptIn: z.boolean(),
  mutedCategories: z.array(notificationCategorySchema).max(10),
})
export type AccountChanges = Partial<z.output<typeof accountSettingsSchema>>

const userSchema = accountSettingsSchema.extend({
  id: idSchema,
  authId: z.string().describe('The email address or E.164 mobile number used to sign in'),
  role: roleSchema,
  phoneVerified: z.boolean(),
  isVerified: z.boolean().describe('A moderator has confirmed the lister type'),
  createdAt: timestampSchema,
  deletionRequestedAt: timestampSchema.nullable(),
})
export type User = z.output<typeof userSchema>

/** What other users may know of an account. */
export const publicUserSchema = userSchema.pick({
  id: true,
  displayName: true,
  listerType: true,
  isVerified: true,
})
export type PublicUser = z.output<typeof publicUserSchema>

export const SIGN_IN_PAGE_PATH = '/auth/sign-in'

const tokenRequestSchema = z.object({
  code: createTextSchema(1, 200),
  codeVerifier: createTextSchema(43, 128),
  redirectUri: createTextSchema(1, 500),
})
export type TokenRequest = z.output<typeof tokenRequestSchema>

const sessionSchema = z.object({ token: z.string(), user: userSchema, isNewUser: z.boolean() })
export type Session = z.output<typeof sessionSchema>

export const accountApi = {
  createSession: defineEndpoint({
    method: 'post',
    path: '/auth/token',
    summary: 'Exchange an authorization code and its PKCE verifier for a bearer token',
    access: 'public',
    body: tokenRequestSchema,
    data: sessionSchema,
  }),
  deleteSession: defineEndpoint({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'Revoke the bearer token, its sockets and its push registrations',
    access: 'member',
    allowsPendingDeletion: true,
  }),
  getAccount: defineEndpoint({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in account',
    access: 'member',
    data: userSchema,
  }),
  updateAccount: defineEndpoint({
    method: 'patch',
    path: '/me',
    summary: 'Update the profile, language and notification settings',
    access: 'member',
    body: accountSettingsSchema.partial(),
    data: userSchema,
  }),
}
