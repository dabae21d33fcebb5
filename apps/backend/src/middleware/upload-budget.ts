import type { RequestHandler } from 'express'
import { ApiError } from '../lib/api-error'

const MAX_TOTAL_BYTES = 200 * 1024 * 1024
// Keeps one account's slow uploads from using the whole budget.
const MAX_ACCOUNT_BYTES = MAX_TOTAL_BYTES / 2

/** Bounds the memory of uploads in progress, by refusing the excess before its body is read. */
export class UploadBudget {
  private totalBytes = 0
  private readonly bytesByAccount = new Map<string | undefined, number>()

  /** A request that declares no Content-Length counts as `maxFileBytes`. */
  createLimiter(maxFileBytes: number): RequestHandler {
    return (request, response, next) => {
      // The client left during authentication, so no `close` event would return the reservation.
      if (response.closed) return
      const accountId = response.locals.actor?.id
      const byteCount = Math.min(Number(request.get('Content-Length') ?? Infinity), maxFileBytes)
      if (
        this.totalBytes + byteCount > MAX_TOTAL_BYTES ||
        this.getAccountBytes(accountId) + byteCount > MAX_ACCOUNT_BYTES
      ) {
        throw new ApiError('SERVER_BUSY')
      }
      this.addBytes(accountId, byteCount)
      response.once('close', () => this.addBytes(accountId, -byteCount))
      next()
    }
  }

  private getAccountBytes(accountId: string | undefined): number {
    return this.bytesByAccount.get(accountId) ?? 0
  }

  private addBytes(accountId: string | undefined, byteCount: number): void {
    this.totalBytes += byteCount
    const accountBytes = this.getAccountBytes(accountId) + byteCount
    if (accountBytes === 0) this.bytesByAccount.delete(accountId)
    else this.bytesByAccount.set(accountId, accountBytes)
  }
}
