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
import { buildPage, decodeCursor, timeCursorSchema } from '../lib/pagination'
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
    const cursor = decodeCursor(query.cursor, timeCursorSchema)
    const page = { status: query.status, cursor, rowCount: query.limit + 1 }
    const rows = await listCases(this.context.database, moderator.id, page)
    const covers = rows.flatMap(({ photos }) => photos.slice(0, 1))
    const toPhoto = await this.grants.grantPhotos(moderator, covers)
    return buildPage(rows, query.limit, {
      getCursor: (row) => [row.updatedAt, row.id],
      toItem: (row) => toCaseCard(row, toPhoto),
    })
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
    const cursorSchema = z.int32().max(endSequence ?? Infinity)
    const messages = await listMessages(database, {
      conversationId: row.targetId,
      after: 0,
      before: decodeCursor(query.cursor, cursorSchema) ?? endSequence,
      rowCount: query.limit + 1,
    })
    const photos = messages.flatMap(({ photo }) => photo ?? [])
    const toPhoto = await this.grants.grantPhotos(moderator, photos)
    return buildPage(messages, query.limit, {
      getCursor: (message) => message.sequence,
      toItem: (message) => ({ ...message, photo: message.photo && toPhoto(message.photo) }),
    })
  }

  async listAuditLog(
    moderator: Actor,
    { userId, cursor, limit }: AuditQuery,
  ): Promise<Page<AuditEntry>> {
    const page = { userId, cursor: decodeCursor(cursor, timeCursorSchema), rowCount: limit + 1 }
    return buildPage(await listAuditEntries(this.context.database, moderator.id, page), limit, {
      getCursor: (entry) => [entry.createdAt, entry.id],
      toItem: (entry) => entry,
    })
  }
}
