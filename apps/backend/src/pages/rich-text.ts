import type { RichBlock, RichSpan } from '@pulang/shared/rules/rich-text'
import { html, type Markup } from './html'

function renderSpan({ text, isBold, isItalic, href }: RichSpan): Markup {
  let markup: Markup = text
  if (isBold) markup = html`<strong>${markup}</strong>`
  if (isItalic) markup = html`<em>${markup}</em>`
  return href ? html`<a href=${href}>${markup}</a>` : markup
}

export function renderRichBlock(block: RichBlock): Markup {
  switch (block.type) {
    case 'heading':
      return html`<${`h${block.level}`}>${block.spans.map(renderSpan)}<//>`
    case 'paragraph':
      return html`<p>${block.spans.map(renderSpan)}</p>`
    case 'image':
      return html`<img src=${block.url} alt=${block.description} />`
    case 'callout':
      return html`<blockquote>${block.blocks.map(renderRichBlock)}</blockquote>`
    case 'list': {
      const items = block.items.map((blocks) => html`<li>${blocks.map(renderRichBlock)}</li>`)
      const tagName = block.start === null ? 'ul' : 'ol'
      return html`<${tagName} class="points" start=${block.start}>${items}<//>`
    }
  }
}
