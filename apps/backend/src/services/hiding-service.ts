import type { Locale } from '@pulang/shared/rules/locale'
import { countReasons, type FlagReason, type HideableType } from '@pulang/shared/rules/moderation'
import type { Transaction } from '../db/database'
import {
  deleteQuotingNotifications,
  updateTargetHidden,
  type HideableRow,
} from '../db/flag-targets'
import { detachPhotos, updatePhotoVisibility, type PhotoSubject } from '../db/photos'
import { translateModeration } from '../i18n/moderation'
import { buildListingPath, buildReportPath, buildShowcasePath } from '../lib/app-paths'
import type { Context } from './context'
import type { NotificationService } from './notification-service'

const PATH_BUILDERS: Record<HideableType, (id: string) => string> = {
  listing: buildListingPath,
  report: buildReportPath,
  showcase: buildShowcasePath,
}

export function selectMainReason(reasons: FlagReason[]): FlagReason {
  return countReasons(reasons)[0]?.reason ?? 'other'
}

function buildTargetPath({ targetType, targetId }: HideableRow): string {
  return PATH_BUILDERS[targetType](targetId)
}

function toPhotoSubject({ targetType, targetId }: HideableRow): PhotoSubject {
  return { type: targetType, id: targetId }
}

function formatTarget(locale: Locale, { targetType, name }: HideableRow): string {
  return translateModeration(locale, `item.${targetType}`, { name })
}

/** Hides and restores a locked item with its photos, and tells its owner. */
export class HidingService {
  constructor(
    private readonly context: Context,
    private readonly notifications: NotificationService,
  ) {}

  async hideTarget(
    transaction: Transaction,
    target: HideableRow,
    { reason, isAutomatic }: { reason: FlagReason; isAutomatic: boolean },
  ): Promise<void> {
    await updateTargetHidden(transaction, target, true)
    await updatePhotoVisibility(transaction, toPhotoSubject(target), 'hidden')
    await deleteQuotingNotifications(transaction, target.userId, buildTargetPath(target))
    await this.notifyOwner(transaction, target, isAutomatic ? 'autoHide' : 'hide', reason)
  }

  async restoreTarget(transaction: Transaction, target: HideableRow): Promise<void> {
    const subject = toPhotoSubject(target)
    await updateTargetHidden(transaction, target, false)
    await updatePhotoVisibility(transaction, subject, target.isPublished ? 'public' : 'private')
    // A listing that was deleted while hidden kept its photos only as evidence.
    if (target.isDeleted) await detachPhotos(transaction, subject)
    await this.notifyOwner(transaction, target, 'restore')
  }

  private async notifyOwner(
    transaction: Transaction,
    target: HideableRow,
    event: 'autoHide' | 'hide' | 'restore',
    reason?: FlagReason,
  ): Promise<void> {
    if (target.isDeleted) return
    await this.notifications.notifyUsers(transaction, {
      userIds: [target.userId],
      category: 'account',
      path: buildTargetPath(target),
      collapseKey: `moderation:${target.targetId}`,
      renderText: (locale) => ({
        title: translateModeration(locale, `${event}Title`, { item: formatTarget(locale, target) }),
        body: translateModeration(locale, `${event}Body`, {
          reason: reason ? translateModeration(locale, `reason.${reason}`) : '',
          contactEmail: this.context.settings.CONTACT_EMAIL,
        }),
      }),
    })
  }
}
