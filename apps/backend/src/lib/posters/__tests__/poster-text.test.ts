import fc from 'fast-check'
import { expect, test } from 'vitest'
import { isRightToLeft, toPrintableText, wrapText } from '../poster-text'

const fitsTenCharacters = (line: string) => line.length <= 10
const printableText = fc
  .string({ unit: fc.constantFrom('a', 'W', ' ', '猫', '。', '🙏', '\n'), maxLength: 80 })
  .map(toPrintableText)

test.for([
  ['Oyen 🐱 hilang 🙏.', 'Oyen 🐱 hilang 🙏.'],
  ['𝐌𝐢𝐥𝐨', 'Milo'],
  ['Café\n\nMāo', 'Café Māo'],
  ['橘猫，很怕生。', '橘猫，很怕生。'],
])('%j prints as %j', ([text, expectedText]) => {
  expect(toPrintableText(text)).toBe(expectedText)
})

test('wrapped text stays within its width and line count', () => {
  fc.assert(
    fc.property(printableText, fc.integer({ min: 1, max: 4 }), (text, maxLineCount) => {
      const lines = wrapText(text, maxLineCount, fitsTenCharacters)
      return lines.length <= maxLineCount && lines.every(fitsTenCharacters)
    }),
  )
})

test('with enough lines, wrapping loses only spaces', () => {
  fc.assert(
    fc.property(printableText, (text) => {
      const lines = wrapText(text, Infinity, fitsTenCharacters)
      expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''))
    }),
  )
})

test('cut text ends with an ellipsis', () => {
  expect(wrapText('red collar with a small bell', 2, fitsTenCharacters)).toEqual([
    'red collar',
    'with a…',
  ])
})

test('a line does not start with Chinese punctuation', () => {
  expect(wrapText(`${'猫'.repeat(10)}。`, 2, fitsTenCharacters)[1]).toBe('猫。')
})

test('a line does not break between a Tamil letter and its vowel sign', () => {
  expect(wrapText(`அ${'கொ'.repeat(5)}`, 2, fitsTenCharacters)[1]).toBe('கொ')
})

test.for([
  { text: '2 کوچيڠ Oyen', expected: true },
  { text: 'Oyen کوچيڠ', expected: false },
])('isRightToLeft($text) is $expected', ({ text, expected }) => {
  expect(isRightToLeft(text)).toBe(expected)
})
