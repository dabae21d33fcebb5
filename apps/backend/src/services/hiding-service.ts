import type { Locale } from '@pulang/shared/rules/locale'
import { countReasons, type FlagReason } from '@pulang/shared/rules/moderation'
import type { Transaction } from '../db/database'
import { deleteQuotingNotifications, updateTargetHidden, type TargetRow } from '../db/flag-targets'
import { detachPhotos, updatePhotoVisibility, type PhotoSubject } from '../db/photos'
import { translateModeration } from '../i18n/moderation'
import { buildListingPath, buildReportPath } from '../lib/app-paths'
import type { Context } from './context'
import type { NotificationService } from './notification-service'

export function selectMainReason(reasons: FlagReason[]): FlagReason {
  return countReasons(reasons)[0]?.reason ?? 'other'
}

function buildTargetPath({ targetType, targetId }: TargetRow): string {
  return targetType === 'listing' ? buildListingPath(targetId) : buildReportPath(targetId)
}

function toPhotoSubject({ targetType, targetId }: TargetRow): PhotoSubject {
  return { type: targetType, id: targetId }
}

function formatTarget(locale: Locale, { targetType, name }: TargetRow): string {
  return translateModeration(locale, targetType === 'listing' ? 'namedListing' : 'report', { name })
}

/** Hides and restores a locked listing or report with its photos, and tells its owner. */
export class HidingService {
  constructor(
    private readonly context: Context,
    private readonly notifications: NotificationService,
  ) {}

  async hideTarget(
    transaction: Transaction,
    target: TargetRow,
    { reason, isAutomatic }: { reason: FlagReason; isAutomatic: boolean },
  ): Promise<void> {
    await updateTargetHidden(transaction, target, true)
    await updatePhotoVisibility(transaction, toPhotoSubject(target), 'hidden')
    await deleteQuotingNotifications(transaction, target.userId, buildTargetPath(target))
    await this.notifyOwner(transaction, target, isAutomatic ? 'autoHide' : 'hide', reason)
  }

  async restoreTarget(transaction: Transaction, target: TargetRow): Promise<void> {
    const subject = toPhotoSubject(target)
    await updateTargetHidden(transaction, target, false)
    await updatePhotoVisibility(transaction, subject, target.isPublished ? 'public' : 'private')
    // A listing that was deleted while hidden kept its photos only as evidence.
    if (target.isDeleted) await detachPhotos(transaction, subject)
    await this.notifyOwner(transaction, target, 'restore')
  }

  private async notifyOwner(
    transaction: Transaction,
    target: TargetRow,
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
