import type { FeedErrorCode } from '@pulang/shared/rules/news'
import axios, { isAxiosError, type AxiosError, type AxiosInstance } from 'axios'
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent'
import { ApiError } from '../api-error'
import type { FeedDocument } from './parse-feed'

export const MAX_FEED_BYTES = 5 * 1024 * 1024
const MAX_REDIRECT_COUNT = 5
const REQUEST_TIMEOUT_MS = 10_000

/** The values that make the next request for a feed conditional. */
export interface FeedValidators {
  etag: string | null
  lastModified: string | null
}

interface FeedClientOptions {
  publicUrl: string
  /** Private addresses and CIDR ranges that may be requested. */
  allowedAddresses: string[]
  timeoutMs?: number
}

// Neither the agent nor axios gives these failures an error code of their own.
function classifyFailure({ message }: AxiosError): FeedErrorCode {
  if (message.includes('is not allowed')) return 'FEED_ADDRESS_BLOCKED'
  return message.includes('maxContentLength') ? 'FEED_TOO_LARGE' : 'FEED_UNREACHABLE'
}

function toHeaderText(value: unknown): string | null {
  return typeof value === 'string' ? value : null
}

export class FeedClient {
  private readonly http: AxiosInstance
  private readonly timeoutMs: number

  constructor({ publicUrl, allowedAddresses, timeoutMs = REQUEST_TIMEOUT_MS }: FeedClientOptions) {
    // The agents check the resolved address of every connection, including those of redirects.
    const agentOptions = { allowIPAddressList: allowedAddresses }
    this.timeoutMs = timeoutMs
    this.http = axios.create({
      httpAgent: new RequestFilteringHttpAgent(agentOptions),
      httpsAgent: new RequestFilteringHttpsAgent(agentOptions),
      // Through a proxy, the agents would see only the proxy's address.
      proxy: false,
      maxRedirects: MAX_REDIRECT_COUNT,
      maxContentLength: MAX_FEED_BYTES,
      responseType: 'arraybuffer',
      validateStatus: (status) => status === 200 || status === 304,
      headers: {
        Accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5',
        'User-Agent': `Pulang (+${publicUrl})`,
      },
    })
  }

  /** Returns undefined if the feed is unchanged. A failure is an ApiError with a FeedErrorCode. */
  async fetchFeed(
    url: string,
    validators?: FeedValidators,
  ): Promise<{ document: FeedDocument; validators: FeedValidators } | undefined> {
    try {
      const { status, headers, data } = await this.http.get<Buffer>(url, {
        headers: {
          'If-None-Match': validators?.etag,
          'If-Modified-Since': validators?.lastModified,
        },
        // Unlike axios's timeout, this also ends a response that arrives a byte at a time.
        signal: AbortSignal.timeout(this.timeoutMs),
      })
      if (status === 304) return undefined
      return {
        document: { url, content: data, contentType: toHeaderText(headers['content-type']) },
        validators: {
          etag: toHeaderText(headers.etag),
          lastModified: toHeaderText(headers['last-modified']),
        },
      }
    } catch (error) {
      throw new ApiError(isAxiosError(error) ? classifyFailure(error) : 'FEED_UNREACHABLE')
    }
  }
}
