import { isWebUrl } from '@pulang/shared/rules/web-url'
import TurndownService from 'turndown'

const NON_CONTENT_TAG =
  /^(audio|button|embed|form|head|iframe|nav|noscript|object|script|select|style|svg|template|textarea|title|video)$/i
/** Smaller images are tracking pixels and icons. */
const MIN_IMAGE_EDGE = 50
const MAX_HTML_LENGTH = 200_000
// These include NUL and unpaired surrogates, which PostgreSQL cannot store.
const UNPRINTABLE_CHARACTERS = /(?!\s)[\p{Cc}\p{Cs}]/gu
// Pasted text can have these between all of its words, and would then not wrap.
const NO_BREAK_SPACES = /\u00A0|&nbsp;|&#160;/g

interface HtmlElement {
  getAttribute: (name: string) => string | null
}

/** Returns `reference` as an absolute http(s) URL that is safe inside Markdown, or null. */
export function resolveWebUrl(
  reference: string | null | undefined,
  baseUrl: string,
): string | null {
  if (!reference || !URL.canParse(reference, baseUrl)) return null
  const { href } = new URL(reference, baseUrl)
  return isWebUrl(href) ? href : null
}

/** Phones and the web app's content security policy both refuse cleartext images. */
export function resolveImageUrl(
  reference: string | null | undefined,
  baseUrl: string,
): string | null {
  const url = resolveWebUrl(reference, baseUrl)
  return url?.startsWith('https:') ? url : null
}

function cleanHtml(html: string): string {
  return html
    .slice(0, MAX_HTML_LENGTH)
    .replace(UNPRINTABLE_CHARACTERS, '')
    .replace(NO_BREAK_SPACES, ' ')
}

function isTinyImage(image: HtmlElement): boolean {
  return ['width', 'height'].some(
    (name) => Number.parseInt(image.getAttribute(name) ?? '') < MIN_IMAGE_EDGE,
  )
}

/**
 * Reduces HTML to the rich text subset. The first image is returned as `coverUrl` instead of being
 * part of the text, since the reader shows a cover above the title.
 */
export function convertHtml(
  html: string,
  baseUrl: string,
): { markdown: string; coverUrl?: string } {
  const converter = new TurndownService({ headingStyle: 'atx', bulletListMarker: '-' })
  let coverUrl: string | undefined

  function convertImage(_content: string, image: HtmlElement): string {
    const description = converter.escape(image.getAttribute('alt') ?? '').replace(/\s+/g, ' ')
    // WordPress replaces emoji with images whose alternative text is the emoji.
    if (/\b(emoji|wp-smiley)\b/.test(image.getAttribute('class') ?? '')) return description
    const url = resolveImageUrl(image.getAttribute('src'), baseUrl)
    if (!url || isTinyImage(image)) return ''
    coverUrl ??= url
    return url === coverUrl ? '' : `![${description}](<${url}>)`
  }

  function convertLink(content: string, link: HtmlElement): string {
    const url = resolveWebUrl(link.getAttribute('href'), baseUrl)
    return url && isInlineContent(content) ? `[${content}](<${url}>)` : content
  }

  converter
    .addRule('image', { filter: 'img', replacement: convertImage })
    .addRule('link', { filter: 'a', replacement: convertLink })
    .addRule('bold', { filter: ['strong', 'b'], replacement: (text) => addEmphasis(text, '**') })
    .addRule('italic', { filter: ['em', 'i'], replacement: (text) => addEmphasis(text, '*') })
    .remove(({ nodeName }: { nodeName: string }) => NON_CONTENT_TAG.test(nodeName))
  const markdown = converter.turndown(cleanHtml(html))
  return { markdown, coverUrl }
}

// HTML lets a link or emphasis contain whole paragraphs; Markdown does not.
function isInlineContent(content: string): boolean {
  return content.trim() !== '' && !/\n\s*\n/.test(content)
}

/**
 * Leaves outer punctuation outside the delimiters. Markdown would otherwise show them literally
 * when a letter is adjacent, which is the usual case in Chinese.
 */
function addEmphasis(content: string, delimiter: string): string {
  if (!isInlineContent(content)) return content
  return content.replace(
    /(?:[^\s\p{P}]|[*\\[]|!\[)(?:.*(?:[^\s\p{P}]|[*\\[\])_]))?/su,
    (text) => `${delimiter}${text}${delimiter}`,
  )
}
