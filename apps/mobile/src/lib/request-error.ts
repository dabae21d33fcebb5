import type { ErrorCode } from '@pulang/shared/errors/codes'
import { t } from 'i18next'

/** `NETWORK` means that no response arrived: the device is offline, or the request timed out. */
export type RequestErrorCode = ErrorCode | 'NETWORK'

export class RequestError extends Error {
  constructor(
    readonly code: RequestErrorCode,
    readonly status?: number,
    readonly fields?: Record<string, string>,
  ) {
    super(`Request failed with code ${code} and status ${status}`)
  }

  /** Whether the same request may succeed later. */
  get isTransient(): boolean {
    return this.status === undefined || this.status >= 500 || this.code === 'RATE_LIMITED'
  }
}

export function getErrorCode(error: unknown): RequestErrorCode {
  return error instanceof RequestError ? error.code : 'INTERNAL'
}

/** A newer server may send a code that this version has no text for, hence the fallback key. */
export function translateErrorCode(code: RequestErrorCode): string {
  return t([`errors.${code}`, 'errors.INTERNAL'])
}

export function translateError(error: unknown): string {
  return translateErrorCode(getErrorCode(error))
}
