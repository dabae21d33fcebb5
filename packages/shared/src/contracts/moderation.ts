import { z } from 'zod'
import { CASE_ACTIONS, HIDEABLE_TYPES } from '../rules/moderation'
import { publicUserSchema, roleSchema } from './account'
import { conversationsApi } from './conversations'
import { defineEndpoint } from './endpoint'
import {
  createTextSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './fields'
import { flagReasonSchema, flagSchema, flagStatusSchema, flagTargetSchema } from './flags'
import { photoSchema } from './photos'

const caseCardSchema = flagTargetSchema.extend({
  id: idSchema,
  status: flagStatusSchema,
  isHidden: z.boolean(),
  name: z.string().describe("The pet's name; empty for a conversation or an unnamed pet"),
  cover: photoSchema.nullable().describe('Has a temporary key, which is served even when hidden'),
  user: publicUserSchema.describe('The lister, the author or the flagged participant'),
  reasons: z.array(flagReasonSchema).describe("One for each flag that has the case's status"),
  updatedAt: timestampSchema,
})
export type CaseCard = z.output<typeof caseCardSchema>

const caseFlagSchema = flagSchema
  .pick({ id: true, reason: true, note: true, status: true, createdAt: true })
  .extend({ reporter: publicUserSchema })
export type CaseFlag = z.output<typeof caseFlagSchema>

const moderationCaseSchema = caseCardSchema.extend({
  isDeleted: z.boolean(),
  description: z.string(),
  flaggedDescription: z.string().describe('The description when the case was opened'),
  details: z.array(z.string()).describe('The other free text: breed, place and summary points'),
  feeSen: z.int(),
  photos: z.array(photoSchema),
  flags: z.array(caseFlagSchema),
})
export type ModerationCase = z.output<typeof moderationCaseSchema>

const queueQuerySchema = pageQuerySchema.extend({ status: flagStatusSchema.default('open') })
export type QueueQuery = z.output<typeof queueQuerySchema>

const decisionSchema = z.object({
  action: z.enum(CASE_ACTIONS),
  reason: flagReasonSchema.optional().describe('For hide and uphold; defaults to the most flagged'),
})
export type Decision = z.output<typeof decisionSchema>

const hideRequestSchema = z.object({
  targetType: z.enum(HIDEABLE_TYPES),
  targetId: idSchema,
  reason: flagReasonSchema,
})
export type HideRequest = z.output<typeof hideRequestSchema>

const accountStandingSchema = publicUserSchema.extend({
  role: roleSchema,
  createdAt: timestampSchema,
  suspendedAt: timestampSchema.nullable(),
  isPendingDeletion: z.boolean(),
  listingCount: z.int().describe('Listings that were ever published'),
  adoptedCount: z.int(),
  reportCount: z.int(),
  caseCounts: z.record(flagStatusSchema, z.int()),
})
export type AccountStanding = z.output<typeof accountStandingSchema>

const accountQuerySchema = pageQuerySchema.extend({ q: createTextSchema(0, 100).default('') })
export type AccountQuery = z.output<typeof accountQuerySchema>

const auditEntrySchema = z.object({
  id: idSchema,
  action: z.enum([
    ...CASE_ACTIONS,
    'auto_hide',
    'suspend',
    'lift_suspension',
    'verify',
    'unverify',
    'change_role',
  ]),
  actor: publicUserSchema.nullable().describe('Null for the server, its CLI or an erased account'),
  user: publicUserSchema.describe('The account that the action concerns'),
  caseId: idSchema.nullable(),
  targetType: flagTargetSchema.shape.targetType.nullable(),
  targetName: z.string().nullable(),
  reason: flagReasonSchema.nullable(),
  role: roleSchema.nullable().describe('The new role, for change_role'),
  createdAt: timestampSchema,
})
export type AuditEntry = z.output<typeof auditEntrySchema>

const auditQuerySchema = pageQuerySchema.extend({ userId: idSchema.optional() })
export type AuditQuery = z.output<typeof auditQuerySchema>

export const moderationApi = {
  listQueue: defineEndpoint({
    method: 'get',
    path: '/moderation/queue',
    summary: "List flagged items, except the caller's own, most recently changed first",
    access: 'moderator',
    query: queueQuerySchema,
    page: caseCardSchema,
  }),
  hideItem: defineEndpoint({
    method: 'post',
    path: '/moderation/cases',
    summary: 'Hide a listing, report or showcase profile, whether or not it has been flagged',
    access: 'moderator',
    body: hideRequestSchema,
    data: moderationCaseSchema,
    status: 201,
  }),
  getCase: defineEndpoint({
    method: 'get',
    path: '/moderation/cases/:id',
    summary: 'Get a flagged item with its photos and flags',
    access: 'moderator',
    params: idParamsSchema,
    data: moderationCaseSchema,
  }),
  listCaseMessages: defineEndpoint({
    method: 'get',
    path: '/moderation/cases/:id/messages',
    summary: "List a flagged conversation's messages up to the decision, newest first",
    access: 'moderator',
    params: idParamsSchema,
    query: pageQuerySchema,
    page: conversationsApi.listMessages.page,
  }),
  decideCase: defineEndpoint({
    method: 'post',
    path: '/moderation/cases/:id/decision',
    summary: 'Hide or restore an item, or uphold or dismiss its flags',
    access: 'moderator',
    params: idParamsSchema,
    body: decisionSchema,
    data: moderationCaseSchema,
  }),
  listAccounts: defineEndpoint({
    method: 'get',
    path: '/moderation/accounts',
    summary: 'Search accounts by name; without q, list rescuers, shelters and suspended accounts',
    access: 'moderator',
    query: accountQuerySchema,
    page: accountStandingSchema,
  }),
  getAccountStanding: defineEndpoint({
    method: 'get',
    path: '/moderation/accounts/:id',
    summary: "Get an account's standing and the counts of its listings and cases",
    access: 'moderator',
    params: idParamsSchema,
    data: accountStandingSchema,
  }),
  suspendAccount: defineEndpoint({
    method: 'put',
    path: '/moderation/accounts/:id/suspension',
    summary: 'Suspend an account of a lower role, ending its sessions and hiding its content',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ reason: flagReasonSchema }),
    data: accountStandingSchema,
  }),
  liftSuspension: defineEndpoint({
    method: 'delete',
    path: '/moderation/accounts/:id/suspension',
    summary: 'Lift the suspension of an account of a lower role',
    access: 'moderator',
    params: idParamsSchema,
    data: accountStandingSchema,
  }),
  setVerification: defineEndpoint({
    method: 'put',
    path: '/moderation/accounts/:id/verification',
    summary: 'Mark another account as a verified rescuer or shelter, or remove the mark',
    access: 'moderator',
    params: idParamsSchema,
    body: z.object({ isVerified: z.boolean() }),
    data: accountStandingSchema,
  }),
  listAuditLog: defineEndpoint({
    method: 'get',
    path: '/moderation/audit-log',
    summary: 'List moderation actions and role changes, newest first',
    access: 'moderator',
    query: auditQuerySchema,
    page: auditEntrySchema,
  }),
}
