/** Formats integer sen as "RM1,250" or "RM12.50". */
export function formatRinggit(sen: number): string {
  const ringgit = String(Math.floor(sen / 100)).replace(/\B(?=(\d{3})+$)/g, ',')
  const remainder = sen % 100
  return remainder === 0 ? `RM${ringgit}` : `RM${ringgit}.${String(remainder).padStart(2, '0')}`
}

const RINGGIT_PATTERN = /^(?:RM|MYR)?\s*(\d{1,3}(?:,\d{3}){1,2}|\d{1,9})(?:[.,](\d{1,2}))?$/i

/** Parses "50", "RM 1,250.5" or "12,50" into integer sen. Returns undefined for other text. */
export function parseRinggit(text: string): number | undefined {
  const [, ringgit, fraction = ''] = RINGGIT_PATTERN.exec(text.trim()) ?? []
  if (ringgit === undefined) return undefined
  return Number(ringgit.replaceAll(',', '')) * 100 + Number(fraction.padEnd(2, '0'))
}
