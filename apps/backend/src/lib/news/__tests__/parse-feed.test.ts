import { NEWS_LIMITS } from '@pulang/shared/rules/news'
import { extractPlainText, parseRichText } from '@pulang/shared/rules/rich-text'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { buildRss } from '../../../../test/builders/learn'
import { MAX_ENTRY_COUNT, parseFeedEntries } from '../parse-feed'

function parseXml(xml: string | Buffer, contentType: string | null = null) {
  return parseFeedEntries({
    url: 'https://paws.example/feed',
    content: Buffer.from(xml),
    contentType,
  })
}

function parseDescription(description: string) {
  return parseXml(buildRss({ title: 'News', link: 'https://paws.example/news/1', description }))[0]
}

function buildAtom(entryXml: string) {
  return `<feed xmlns="http://www.w3.org/2005/Atom"><title>News</title><entry><id>1</id>${entryXml}</entry></feed>`
}

test('an RSS item becomes an entry', () => {
  const xml = buildRss({
    title: 'Cats &amp; dogs',
    link: '/news/1',
    pubDate: 'Mon, 02 Mar 2026 09:00:00 +0800',
    description: '<h2>Today</h2><p>Come <b>early</b>.</p>',
  })
  expect(parseXml(xml)).toMatchObject([
    {
      title: 'Cats & dogs',
      sourceUrl: 'https://paws.example/news/1',
      publishedAt: '2026-03-02T01:00:00.000Z',
      body: '## Today\n\nCome **early**.',
      excerpt: 'Today Come early.',
    },
  ])
})

test('an Atom entry becomes an entry', () => {
  const xml = buildAtom(`
    <title>Use &lt;b&gt; sparingly</title><updated>2026-03-02T01:00:00Z</updated>
    <link rel="edit" href="/edit/1"/><link href="/news/1"/>
    <summary>Short</summary><content type="html">&lt;i&gt;Full&lt;/i&gt;</content>`)
  expect(parseXml(xml)).toMatchObject([
    {
      title: 'Use <b> sparingly',
      sourceUrl: 'https://paws.example/news/1',
      publishedAt: '2026-03-02T01:00:00.000Z',
      body: '*Full*',
    },
  ])
})

const ACCENTED_FEED = buildRss({ title: 'Café' })

test.each([
  [
    'the XML declaration',
    Buffer.from(`<?xml version="1.0" encoding="ISO-8859-1"?>${ACCENTED_FEED}`, 'latin1'),
    null,
  ],
  ['the charset parameter', Buffer.from(ACCENTED_FEED, 'latin1'), 'text/xml; charset=iso-8859-1'],
  ['a UTF-16 byte order mark', Buffer.from(`\uFEFF${ACCENTED_FEED}`, 'utf16le'), null],
  [
    'a UTF-8 byte order mark',
    Buffer.from(`\uFEFF${ACCENTED_FEED}`),
    'text/xml; charset=iso-8859-1',
  ],
])('the encoding follows %s', (_name, content, contentType) => {
  expect(parseXml(content, contentType)[0].title).toBe('Café')
})

test.each([
  [
    'scripts and frames',
    '<script>run()</script><style>p{}</style><iframe>x</iframe>Hello',
    'Hello',
  ],
  ['a script link', '<a href="javascript:run()">Hello</a>', 'Hello'],
  ['a relative link', '<a href="2">Next</a>', '[Next](<https://paws.example/news/2>)'],
  ['a link around paragraphs', '<a href="2"><p>One</p><p>Two</p></a>', 'One\n\nTwo'],
  ['no-break spaces', 'One\u00A0two&nbsp;three', 'One two three'],
  ['control characters', 'Hel\0lo\u001B', 'Hello'],
  ['a tracking pixel', '<img src="/pixel.gif" width="1" height="1">Hello', 'Hello'],
  ['an emoji image', 'Hello <img class="wp-smiley" alt="🐶" src="/dog.png">', 'Hello 🐶'],
  ['bold Chinese that ends in punctuation', '<b>注意：</b>请带笼子', '**注意**：请带笼子'],
])('HTML with %s is reduced to rich text', (_name, html, expectedBody) => {
  expect(parseDescription(html)).toMatchObject({ body: expectedBody, imageUrl: null })
})

test('the first image becomes the cover and later ones stay in the text', () => {
  expect(
    parseDescription('<a href="/1"><img src="/1.jpg"></a><img alt="Two" src="/2.jpg">'),
  ).toMatchObject({
    imageUrl: 'https://paws.example/1.jpg',
    body: '![Two](<https://paws.example/2.jpg>)',
  })
})

test('text that resembles Markdown keeps every character', () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab1*_[]()#>-+.!`\\= '), minLength: 1 })
  fc.assert(
    fc.property(text, (source) => {
      const { body } = parseDescription(`<p>${source} end</p>`)
      expect(extractPlainText(parseRichText(body))).toBe(`${source} end`.replace(/ +/g, ' ').trim())
    }),
  )
})

test('an untitled item takes its title from its text', () => {
  expect(parseXml(buildRss({ description: '<p>Milo is home.</p>' }))[0].title).toBe('Milo is home.')
})

test('an item with no text is skipped', () => {
  expect(parseXml(buildRss({ guid: '1' }, { title: 'Kept' }))).toMatchObject([{ title: 'Kept' }])
})

test.each(['soon', 'Mon, 02 Mar 20260 09:00:00 GMT'])('the date %j is ignored', (pubDate) => {
  expect(parseXml(buildRss({ title: 'News', pubDate }))[0].publishedAt).toBeNull()
})

test('a long text is cut between paragraphs', () => {
  const { body } = parseDescription(`<p><b>${'word '.repeat(300)}</b></p>`.repeat(20))
  expect(body.length).toBeLessThanOrEqual(NEWS_LIMITS.maxBodyLength)
  expect(body).toMatch(/word\*\*\n\n…$/)
})

test('only the newest entries are kept', () => {
  const items = Array.from({ length: MAX_ENTRY_COUNT + 1 }, (_unused, index) => ({
    title: `Day ${index}`,
    pubDate: new Date(2026, 0, index).toUTCString(),
  }))
  const expectedTitles = items
    .slice(1)
    .map(({ title }) => title)
    .reverse()
  expect(parseXml(buildRss(...items)).map(({ title }) => title)).toEqual(expectedTitles)
})
