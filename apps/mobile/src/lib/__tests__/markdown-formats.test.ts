import { parseRichText } from '@pulang/shared/rules/rich-text'
import { applyMarkdownFormat } from '../markdown-formats'

test('bold leaves a selected trailing space outside its markers', () => {
  const { text } = applyMarkdownFormat('Call a vet now', { start: 7, end: 11 }, 'bold')
  expect(text).toBe('Call a **vet** now')
})

test('an empty selection puts the caret between the markers', () => {
  expect(applyMarkdownFormat('See ', { start: 4, end: 4 }, 'link')).toEqual({
    text: 'See [](https://)',
    caretIndex: 5,
  })
})

test("a heading starts at the beginning of the caret's line", () => {
  const { text } = applyMarkdownFormat('Intro\nWhat to do', { start: 11, end: 11 }, 'heading')
  expect(text).toBe('Intro\n## What to do')
})

test('a list marks every selected line', () => {
  const { text } = applyMarkdownFormat('Food\nWater\nShade', { start: 0, end: 11 }, 'list')
  expect(text).toBe('- Food\n- Water\nShade')
})

test.each(['warning', 'tip'] as const)('a %s parses as one callout', (kind) => {
  const { text } = applyMarkdownFormat('Stay calm\nCall a vet', { start: 0, end: 20 }, kind)
  expect(parseRichText(text)).toMatchObject([{ type: 'callout', kind }])
})
