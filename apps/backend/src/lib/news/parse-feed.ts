import { hash } from 'node:crypto'
import { NEWS_LIMITS } from '@pulang/shared/rules/news'
import { truncateText } from '@pulang/shared/rules/text'
import { convertHtml, resolveImageUrl, resolveWebUrl } from './convert-html'
import { buildExcerpt } from './excerpt'
import { readFeedItems, type FeedItem } from './feed-items'

export const MAX_ENTRY_COUNT = 50
const DERIVED_TITLE_LENGTH = 80
const XML_DECLARATION_LENGTH = 200

export interface FeedDocument {
  url: string
  content: Uint8Array
  contentType: string | null
}

export interface FeedEntry {
  /** Identifies the entry within its feed. */
  key: string
  /** Identifies the story across feeds; null for an entry without a link. */
  fingerprint: string | null
  title: string
  excerpt: string
  body: string
  sourceUrl: string | null
  imageUrl: string | null
  /** Null if the feed gives no valid date. */
  publishedAt: string | null
}

/** Applies RFC 7303's precedence: the byte order mark, the charset parameter, the declaration. */
function getDeclaredEncoding({ content, contentType }: FeedDocument): string {
  const prefix = Buffer.from(content.subarray(0, XML_DECLARATION_LENGTH)).toString('latin1')
  if (prefix.startsWith('\xEF\xBB\xBF')) return 'utf-8'
  if (prefix.startsWith('\xFF\xFE')) return 'utf-16le'
  if (prefix.startsWith('\xFE\xFF')) return 'utf-16be'
  const declaration =
    contentType?.match(/charset="?([\w-]+)/i) ?? prefix.match(/<\?xml[^>]+encoding=["']([\w-]+)/)
  return declaration?.[1] ?? 'utf-8'
}

/** Returns 0 for a missing or invalid date. */
function parseItemTime({ date = '' }: FeedItem): number {
  const time = Date.parse(date)
  return time > 0 && new Date(time).getUTCFullYear() <= 9999 ? time : 0
}

// The title is included because some feeds link every item to their home page.
function computeFingerprint(sourceUrl: string, title: string): string {
  const { host, pathname, searchParams } = new URL(sourceUrl)
  const parameters = [...searchParams].filter(([name]) => !name.startsWith('utm_'))
  const location = [host.replace(/^www\./, ''), pathname.replace(/\/$/, ''), parameters]
  return hash('sha256', JSON.stringify([location, title]))
}

/** Cuts between blocks where it can, so that no link or emphasis is left unclosed. */
function truncateBody(markdown: string): string {
  const body = truncateText(markdown, NEWS_LIMITS.maxBodyLength)
  const breakIndex = body.lastIndexOf('\n\n')
  return body === markdown || breakIndex === -1 ? body : `${body.slice(0, breakIndex)}\n\n…`
}

function convertItem(item: FeedItem, feedUrl: string): FeedEntry | undefined {
  const sourceUrl = resolveWebUrl(item.link, feedUrl)
  const baseUrl = sourceUrl ?? feedUrl
  const { markdown, coverUrl } = convertHtml(item.bodyHtml, baseUrl)
  const body = truncateBody(markdown.trim())
  const title =
    buildExcerpt(convertHtml(item.titleHtml, baseUrl).markdown, NEWS_LIMITS.maxTitleLength) ||
    buildExcerpt(body, DERIVED_TITLE_LENGTH)
  if (!title) return undefined

  const time = parseItemTime(item)
  const fingerprint = sourceUrl && computeFingerprint(sourceUrl, title)
  return {
    key: hash('sha256', item.id ?? fingerprint ?? `${time} ${title}`),
    fingerprint,
    title,
    excerpt: buildExcerpt(body),
    body,
    sourceUrl,
    imageUrl: coverUrl ?? resolveImageUrl(item.imageUrl, baseUrl),
    publishedAt: time > 0 ? new Date(time).toISOString() : null,
  }
}

/** Returns a feed's newest entries as rich text. Throws if `document` is not RSS or Atom. */
export function parseFeedEntries(document: FeedDocument): FeedEntry[] {
  const xml = new TextDecoder(getDeclaredEncoding(document)).decode(document.content)
  return readFeedItems(xml)
    .sort((first, second) => parseItemTime(second) - parseItemTime(first))
    .slice(0, MAX_ENTRY_COUNT)
    .flatMap((item) => convertItem(item, document.url) ?? [])
    .filter(({ key }, index, entries) => entries.findIndex((entry) => entry.key === key) === index)
}
