import fc from 'fast-check'
import { expect, test } from 'vitest'
import { extractPlainText, parseRichText } from '../rich-text'

function buildParagraph(text: string) {
  return { type: 'paragraph', spans: [{ text }] }
}

function toPlainText(markdown: string) {
  return extractPlainText(parseRichText(markdown))
}

test('nested inline styles combine in one span', () => {
  expect(parseRichText('[***vet***](https://vet.example/?a=1&b=2)')[0].spans).toEqual([
    { text: 'vet', isBold: true, isItalic: true, href: 'https://vet.example/?a=1&b=2' },
  ])
})

test('headings are limited to levels 2 and 3', () => {
  expect(parseRichText('# A\n## B\n### C\n###### D').map(({ level }) => level)).toEqual([
    2, 2, 3, 3,
  ])
})

test('a numbered list keeps its first number', () => {
  expect(parseRichText('3. Press\n4. Bandage')).toEqual([
    { type: 'list', start: 3, items: [[buildParagraph('Press')], [buildParagraph('Bandage')]] },
  ])
})

test.each([
  ['> [!WARNING]\n> Go now', 'warning'],
  ['> [!TIP]\n>\n> Go now', 'tip'],
  ['> Go now', 'quote'],
])('%j is a callout of kind %s', (markdown, kind) => {
  expect(parseRichText(markdown)).toEqual([
    { type: 'callout', kind, blocks: [buildParagraph('Go now')] },
  ])
})

test('an image splits its paragraph', () => {
  expect(parseRichText('Before![A cat](https://cats.example/1.jpg) after')).toEqual([
    buildParagraph('Before'),
    { type: 'image', url: 'https://cats.example/1.jpg', description: 'A cat' },
    buildParagraph('after'),
  ])
})

test.each([
  'javascript:alert(1)',
  'data:text/html,x',
  'pulang://account',
  '/relative',
  'https://bank.example@other.example',
])('a link to %s becomes plain text', (url) => {
  expect(parseRichText(`[open](${url})`)).toEqual([buildParagraph('open')])
})

test('HTML is plain text', () => {
  expect(toPlainText('<script>run()</script> <b>1 < 2</b>')).toBe(
    '<script>run()</script> <b>1 < 2</b>',
  )
})

test('nesting beyond three levels is flattened', () => {
  const [callout] = parseRichText('>>>>>> deep')
  expect(callout.blocks[0].blocks[0].blocks).toEqual([buildParagraph('deep')])
})

test('thousands of nested quotes do not overflow the stack', () => {
  expect(toPlainText(`${'>'.repeat(19_000)} deep`)).toContain('deep')
})

test('any input yields only http(s) URLs', () => {
  const fragment = fc.constantFrom(
    ...['[a](', '![a](', ')', '<', '>', '[a]: ', '[a]', '**', '- ', '# ', '`', '\n', ' ', '\\'],
    ...['https://a.example', 'javascript:a', 'www.a.example', 'a@a.example', '[!TIP]'],
  )
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 30, size: 'max' }), (markdown) => {
      expect(JSON.stringify(parseRichText(markdown))).not.toMatch(/"(href|url)":"(?!https?:\/\/)/)
    }),
    { numRuns: 1000 },
  )
})
