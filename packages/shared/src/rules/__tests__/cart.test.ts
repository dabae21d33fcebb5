import fc from 'fast-check'
import { expect, test } from 'vitest'
import { buildCartLine, reconcileCart, subtractPurchase } from '../cart'
import { SHOP_LIMITS } from '../shop'

const tote = { id: 'tote', name: 'Tote', priceSen: 3500, donationSen: 1500, stock: 5 }
const mug = { ...tote, id: 'mug', name: 'Mug' }

test.each([
  ['an unchanged product', [tote], []],
  [
    'a new price',
    [{ ...tote, priceSen: 3900 }],
    [{ kind: 'price', previousPriceSen: 3500, priceSen: 3900 }],
  ],
  ['less stock', [{ ...tote, stock: 2 }], [{ kind: 'stock', stock: 2 }]],
  ['no stock', [{ ...tote, stock: 0 }], [{ kind: 'soldOut' }]],
  ['a withdrawn product', [], [{ kind: 'soldOut' }]],
])('reconcileCart reports the changes for %s', (_name, products, expectedChanges) => {
  expect(reconcileCart([buildCartLine(tote, 3)], products).changes).toMatchObject(expectedChanges)
})

test('a reconciled cart has no further changes', () => {
  const edits = fc.record({ stock: fc.nat(200), priceSen: fc.integer({ min: 3499, max: 3501 }) })
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 5 }), edits, (qty, edit) => {
      const products = [{ ...tote, ...edit }]
      const { lines } = reconcileCart([buildCartLine(tote, qty)], products)
      expect(reconcileCart(lines, products)).toEqual({ lines, changes: [] })
    }),
  )
})

test('subtractPurchase keeps what was not bought', () => {
  const lines = [buildCartLine(tote, 3), buildCartLine(mug, 1)]
  expect(subtractPurchase(lines, [{ productId: 'tote', qty: 2 }])).toEqual([
    buildCartLine(tote, 1),
    buildCartLine(mug, 1),
  ])
})

test('the largest order total fits a 32-bit integer', () => {
  const { maxLineCount, maxQty, maxPriceSen } = SHOP_LIMITS
  expect(maxLineCount * maxQty * maxPriceSen).toBeLessThan(2 ** 31)
})
