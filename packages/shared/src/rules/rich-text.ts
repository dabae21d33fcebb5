import { Marked, type MarkedToken, type Token, type Tokens } from 'marked'
import { isWebUrl } from './web-url'

export interface RichSpan {
  text: string
  isBold?: true
  isItalic?: true
  /** Always an http(s) URL. */
  href?: string
}

type SpanStyle = Omit<RichSpan, 'text'>

export interface RichImage {
  type: 'image'
  /** Always an http(s) URL. */
  url: string
  description: string
}

export interface RichList {
  type: 'list'
  /** The number of the first item, or null for bullets. */
  start: number | null
  items: RichBlock[][]
}

export interface RichCallout {
  type: 'callout'
  kind: 'quote' | 'warning' | 'tip'
  blocks: RichBlock[]
}

export type RichBlock =
  | { type: 'heading'; level: 2 | 3; spans: RichSpan[] }
  | { type: 'paragraph'; spans: RichSpan[] }
  | RichImage
  | RichList
  | RichCallout

/** Deeper lists and quotes are flattened, since their indentation would fill a phone's width. */
const MAX_NESTING_DEPTH = 3
// The lexer recurses once for each quote or list marker on a line, so thousands overflow the stack.
const NESTING_MARKER = /[ \t]*(?:>|(?:[-+*]|\d+[.)])[ \t])/.source
const EXCESS_NESTING = new RegExp(`^((?:${NESTING_MARKER}){10})(?:${NESTING_MARKER})+`, 'gm')
const CALLOUT_MARKER = /^\[!(WARNING|TIP)\]\s*/

// A tokenizer that returns undefined never matches, so its syntax is read as plain text.
const skipSyntax = (): undefined => undefined
const markdown = new Marked({
  tokenizer: { html: skipSyntax, tag: skipSyntax, table: skipSyntax, del: skipSyntax },
})

function parseInline(tokens: Token[], style: SpanStyle = {}): (RichSpan | RichImage)[] {
  return (tokens as MarkedToken[]).flatMap((token): (RichSpan | RichImage)[] => {
    switch (token.type) {
      case 'strong':
        return parseInline(token.tokens, { ...style, isBold: true })
      case 'em':
        return parseInline(token.tokens, { ...style, isItalic: true })
      case 'link':
        return parseInline(
          token.tokens,
          isWebUrl(token.href) ? { ...style, href: token.href } : style,
        )
      case 'image':
        return isWebUrl(token.href)
          ? [{ type: 'image', url: token.href, description: token.text }]
          : []
      case 'br':
        return [{ ...style, text: '\n' }]
      default:
        return [{ ...style, text: ('text' in token ? token.text : token.raw).replace(/\n/g, ' ') }]
    }
  })
}

function hasText(spans: RichSpan[]): boolean {
  return spans.some((span) => span.text.trim() !== '')
}

/** An image is a block of its own, so it splits the paragraph that contains it. */
function parseParagraph(tokens: Token[]): RichBlock[] {
  const blocks: RichBlock[] = []
  for (const part of parseInline(tokens)) {
    const lastBlock = blocks.at(-1)
    if ('type' in part) blocks.push(part)
    else if (lastBlock?.type === 'paragraph') lastBlock.spans.push(part)
    else if (hasText([part])) {
      blocks.push({ type: 'paragraph', spans: [{ ...part, text: part.text.trimStart() }] })
    }
  }
  return blocks
}

function parseHeading(token: Tokens.Heading): RichBlock[] {
  const spans = parseInline(token.tokens).filter((part) => 'text' in part)
  return hasText(spans) ? [{ type: 'heading', level: token.depth <= 2 ? 2 : 3, spans }] : []
}

function parseList(token: Tokens.List, depth: number): RichBlock[] {
  const items = token.items.map((item) => parseBlocks(item.tokens, depth + 1))
  if (depth >= MAX_NESTING_DEPTH) return items.flat()
  return [{ type: 'list', start: token.ordered ? Number(token.start) : null, items }]
}

function parseQuote(token: Tokens.Blockquote, depth: number): RichBlock[] {
  const marker = depth === 0 ? CALLOUT_MARKER.exec(token.text) : null
  if (marker) {
    const blocks = parseBlocks(markdown.lexer(token.text.slice(marker[0].length)), depth + 1)
    return [{ type: 'callout', kind: marker[1] === 'TIP' ? 'tip' : 'warning', blocks }]
  }
  const blocks = parseBlocks(token.tokens, depth + 1)
  return depth >= MAX_NESTING_DEPTH ? blocks : [{ type: 'callout', kind: 'quote', blocks }]
}

function parseBlocks(tokens: Token[], depth: number): RichBlock[] {
  return (tokens as MarkedToken[]).flatMap((token): RichBlock[] => {
    switch (token.type) {
      case 'heading':
        return parseHeading(token)
      case 'paragraph':
      case 'text':
        return parseParagraph(token.tokens ?? [token])
      case 'list':
        return parseList(token, depth)
      case 'blockquote':
        return parseQuote(token, depth)
      case 'code':
        return [{ type: 'paragraph', spans: [{ text: token.text }] }]
      default:
        return []
    }
  })
}

/**
 * Parses the Markdown subset: headings, paragraphs, bold, italic, lists, quotes, `[!WARNING]` and
 * `[!TIP]` callouts, and http(s) links and images. HTML is kept as plain text.
 */
export function parseRichText(source: string): RichBlock[] {
  return parseBlocks(markdown.lexer(source.replace(EXCESS_NESTING, '$1')), 0)
}

/** Returns the text of `blocks` on one line, without formatting or images. */
export function extractPlainText(blocks: RichBlock[]): string {
  const texts = blocks.map((block) => {
    if (block.type === 'image') return ''
    if (block.type === 'list') return extractPlainText(block.items.flat())
    if (block.type === 'callout') return extractPlainText(block.blocks)
    return block.spans.map((span) => span.text).join('')
  })
  return texts.join(' ').replace(/\s+/g, ' ').trim()
}
