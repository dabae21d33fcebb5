import { expect, test } from 'vitest'
import { fillSavedReply } from '../chat'

test('a saved reply has every placeholder filled', () => {
  const text = fillSavedReply('Hi {name}, {pet} is here. Meet {pet}!', { name: 'Wei', pet: 'Milo' })
  expect(text).toBe('Hi Wei, Milo is here. Meet Milo!')
})

test('a name is inserted literally', () => {
  expect(fillSavedReply('{name}', { name: '$& {pet}', pet: 'Milo' })).toBe('$& {pet}')
})
