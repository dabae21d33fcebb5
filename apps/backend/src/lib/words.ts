/** Returns lower-case words without accents or punctuation. */
export function splitIntoWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/\p{M}|['’]/gu, '')
  return plainText.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? []
}

/** Returns a key that is equal for spellings that differ in case, accents, spacing or punctuation. */
export function toLookupKey(text: string): string {
  return splitIntoWords(text).join('')
}

/** Returns a function that finds the value with a given alias. Aliases are comma-separated. */
export function createAliasLookup<Value extends string>(
  aliasesByValue: Record<Value, string>,
): (text: string) => Value | undefined {
  const valuesByKey = new Map<string, Value>()
  for (const value of Object.keys(aliasesByValue) as Value[]) {
    for (const alias of [value, ...aliasesByValue[value].split(',')]) {
      valuesByKey.set(toLookupKey(alias), value)
    }
  }
  valuesByKey.delete('')
  return (text) => valuesByKey.get(toLookupKey(text))
}
