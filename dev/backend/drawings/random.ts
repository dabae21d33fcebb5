import { createHash } from 'node:crypto'

export type NonEmptyList<Item> = readonly [Item, ...Item[]]

/** Hashes `seed` with `trait`, so that each trait of one animal varies independently. */
export function hashTrait(seed: number, trait: string): number {
  return createHash('sha1').update(`${trait}:${seed}`).digest().readUInt32BE()
}

/** Returns the item at `index`, wrapping around the end of `items`. */
export function getCyclicItem<Item>(items: NonEmptyList<Item>, index: number): Item {
  return items[index % items.length] ?? items[0]
}

export function pickTrait<const Item>(
  seed: number,
  trait: string,
  items: NonEmptyList<Item>,
): Item {
  return getCyclicItem(items, hashTrait(seed, trait))
}
