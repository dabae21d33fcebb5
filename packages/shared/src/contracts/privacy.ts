import { z } from 'zod'
import { accountApi } from './account'
import { defineEndpoint } from './endpoint'
import { createQueryNumberSchema } from './fields'

const EXPORT_RATE_LIMIT = { requestCount: 10, windowSeconds: 60 }

export const privacyApi = {
  requestDeletion: defineEndpoint({
    method: 'post',
    path: '/me/deletion',
    summary: "Hide the account's content, end its sessions and schedule its erasure",
    access: 'member',
    allowsPendingDeletion: true,
    data: accountApi.getAccount.data,
  }),
  cancelDeletion: defineEndpoint({
    method: 'delete',
    path: '/me/deletion',
    summary: 'Cancel a pending deletion',
    access: 'member',
    allowsPendingDeletion: true,
    data: accountApi.getAccount.data,
  }),
  downloadRecords: defineEndpoint({
    method: 'get',
    path: '/me/export',
    summary: 'Download every record of the account',
    access: 'member',
    download: 'application/json',
    rateLimit: EXPORT_RATE_LIMIT,
  }),
  countPhotos: defineEndpoint({
    method: 'get',
    path: '/me/export/photo-count',
    summary: "Count the account's photos",
    access: 'member',
    data: z.object({ count: z.int() }),
  }),
  downloadPhotos: defineEndpoint({
    method: 'get',
    path: '/me/export/photos',
    summary: "Download one numbered archive of the account's photos, oldest first",
    access: 'member',
    query: z.object({ part: createQueryNumberSchema(1, 100_000).int().default(1) }),
    download: 'application/zip',
    rateLimit: EXPORT_RATE_LIMIT,
  }),
}
