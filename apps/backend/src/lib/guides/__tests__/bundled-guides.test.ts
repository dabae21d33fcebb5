import { readFile } from 'node:fs/promises'
import { GUIDE_CATEGORIES } from '@pulang/shared/rules/guides'
import { extractPlainText, parseRichText } from '@pulang/shared/rules/rich-text'
import { expect, test } from 'vitest'
import { listGuidePictures, readBundledGuides } from '../bundled-guides'

const guides = await readBundledGuides()
const firstAidGuides = guides.filter(({ category }) => category === 'first_aid')

function buildOutline(blocks) {
  return blocks.map(({ type, kind, start, items, blocks: children }) => ({
    type,
    kind,
    start,
    itemCount: items?.length,
    children: children && buildOutline(children),
  }))
}

test.each(GUIDE_CATEGORIES)('%s has at least four guides', (category) => {
  expect(guides.filter((guide) => guide.category === category).length).toBeGreaterThanOrEqual(4)
})

test('every guide has a picture', async () => {
  expect(await listGuidePictures()).toEqual(
    expect.arrayContaining(guides.map(({ picture }) => picture)),
  )
})

test.each(guides)('$slug has the same sections and steps in every language', ({ translations }) => {
  const [english, ...others] = Object.values(translations).map(({ body }) =>
    buildOutline(parseRichText(body)),
  )
  expect(others).toEqual([english, english])
})

test.each(guides)('$slug leaves no Markdown syntax visible', ({ translations }) => {
  for (const { title, summary, body } of Object.values(translations)) {
    expect(`${title} ${summary} ${extractPlainText(parseRichText(body))}`).not.toMatch(/[*#[\]]/)
  }
})

test.each(firstAidGuides)('$slug has numbered steps and warning signs', ({ translations }) => {
  const blocks = parseRichText(translations.en.body)
  expect(blocks).toContainEqual(expect.objectContaining({ type: 'list', start: 1 }))
  expect(blocks).toContainEqual(expect.objectContaining({ type: 'callout', kind: 'warning' }))
})

test("the app's first-aid guides equal the source files", async () => {
  const appGuides = JSON.parse(await readFile('apps/mobile/assets/first-aid.json', 'utf8'))
  expect(appGuides, 'Run: npx tsx scripts/bundle-first-aid.ts').toEqual(firstAidGuides)
})
