import { expect, test } from 'vitest'
import { createTextSchema } from '../fields'

test.each([
  ['🐈🐈🐈', true],
  ['  abc  ', true],
  ['abcd', false],
  ['\u200B \u3164', false],
  ['   ', false],
  ['a\0', false],
  ['\ud83d', false],
])('text of one to three characters: %j is valid: %s', (text, isValid) => {
  expect(createTextSchema(1, 3).safeParse(text).success).toBe(isValid)
})
