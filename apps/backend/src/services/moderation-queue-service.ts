import type { Message } from '@pulang/shared/contracts/conversations'
import type { Page } from '@pulang/shared/contracts/endpoint'
import type { PageQuery } from '@pulang/shared/contracts/fields'
import type {
  AuditEntry,
  AuditQuery,
  CaseCard,
  ModerationCase,
  QueueQuery,
} from '@pulang/shared/contracts/moderation'
import { z } from 'zod'
import { listAuditEntries } from '../db/audit-log'
import { listCaseFlags } from '../db/flags'
import { listMessages } from '../db/messages'
import { findCase, listCases, type CaseRow } from '../db/moderation-cases'
import { ApiError, requireFound } from '../lib/api-error'
import { loadPage, mapPage, timeCursorSchema } from '../lib/pagination'
import type { Actor, Context } from './context'
import type { PhotoGrantService, PhotoMapper } from './photo-grant-service'

function toCaseCard(row: CaseRow, toPhoto: PhotoMapper): CaseCard {
  const { id, targetType, targetId, status, isHidden, name, user, reasons, updatedAt } = row
  const cover = row.photos[0] ? toPhoto(row.photos[0]) : null
  return { id, targetType, targetId, status, isHidden, name, user, reasons, updatedAt, cover }
}

/** The moderators' reads. */
export class ModerationQueueService {
  constructor(
    private readonly context: Context,
    private readonly grants: PhotoGrantService,
  ) {}

  async listQueue(moderator: Actor, query: QueueQuery): Promise<Page<CaseCard>> {
    const page = await loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) => listCases(this.context.database, moderator.id, query.status, range),
      getCursor: (row) => [row.updatedAt, row.id],
    })
    const covers = page.data.flatMap(({ photos }) => photos.slice(0, 1))
    const toPhoto = await this.grants.grantPhotos(moderator, covers)
    return mapPage(page, (row) => toCaseCard(row, toPhoto))
  }

  async getCase(moderator: Actor, caseId: string): Promise<ModerationCase> {
    const { database } = this.context
    const row = requireFound(await findCase(database, moderator.id, caseId))
    const toPhoto = await this.grants.grantPhotos(moderator, row.photos)
    return {
      ...toCaseCard(row, toPhoto),
      isDeleted: row.isDeleted,
      description: row.description,
      flaggedDescription: row.flaggedDescription,
      details: [...new Set(row.details)].filter((text): text is string => Boolean(text)),
      feeSen: row.feeSen,
      photos: row.photos.map(toPhoto),
      flags: await listCaseFlags(database, caseId),
    }
  }

  async listMessages(moderator: Actor, caseId: string, query: PageQuery): Promise<Page<Message>> {
    const { database } = this.context
    const row = await findCase(database, moderator.id, caseId)
    if (row?.targetType !== 'conversation') throw new ApiError('NOT_FOUND')

    // The bound also applies to the cursor, which a client could otherwise forge to read further.
    const endSequence = row.decidedSequence === null ? undefined : row.decidedSequence + 1
    const filter = { conversationId: row.targetId, after: 0 }
    const page = await loadPage(query, {
      cursorSchema: z.int32().max(endSequence ?? Infinity),
      listRows: (range) =>
        listMessages(database, filter, { ...range, cursor: range.cursor ?? endSequence }),
      getCursor: (message) => message.sequence,
    })
    const photos = page.data.flatMap(({ photo }) => photo ?? [])
    const toPhoto = await this.grants.grantPhotos(moderator, photos)
    return mapPage(page, (message) => ({
      ...message,
      photo: message.photo && toPhoto(message.photo),
    }))
  }

  listAuditLog(moderator: Actor, query: AuditQuery): Promise<Page<AuditEntry>> {
    return loadPage(query, {
      cursorSchema: timeCursorSchema,
      listRows: (range) =>
        listAuditEntries(this.context.database, moderator.id, query.userId, range),
      getCursor: (row) => [row.createdAt, row.id],
    })
  }
}
