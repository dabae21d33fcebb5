import { NEWS_LIMITS } from '@pulang/shared/rules/news'
import { extractPlainText, parseRichText } from '@pulang/shared/rules/rich-text'
import { truncateText } from '@pulang/shared/rules/text'

/** Returns the start of `markdown` as one line of plain text. */
export function buildExcerpt(
  markdown: string,
  maxLength: number = NEWS_LIMITS.maxExcerptLength,
): string {
  return truncateText(extractPlainText(parseRichText(markdown)), maxLength)
}
