export const PALETTE = {
  ink: '#33262B',
  white: '#FFFFFF',
  cream: '#FFF2E1',
  sand: '#FFE4B2',
  yellow: '#FFD580',
  gold: '#F7B733',
  coral: '#FF715B',
  red: '#D9483B',
  pink: '#F7A5A0',
  tongue: '#F47C83',
  mouth: '#6B2B35',
  teal: '#2FA59A',
  darkTeal: '#1F7A75',
  mint: '#BFE5D3',
  leaf: '#63B56F',
  darkLeaf: '#3B9062',
  sky: '#BFE2F2',
  blue: '#4F9BDB',
  indigo: '#46579E',
  lilac: '#A98AD6',
  wood: '#C98F5A',
  darkWood: '#9C6540',
} as const

/** Interpolates two `#RRGGBB` colours; `ratio` 0 gives `from` and 1 gives `to`. */
export function mixColours(from: string, to: string, ratio: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const start = parseInt(from.slice(offset, offset + 2), 16)
    const end = parseInt(to.slice(offset, offset + 2), 16)
    return Math.round(start + (end - start) * ratio)
  })
  return `#${Buffer.from(channels).toString('hex')}`
}

/** Darkens towards a warm brown, so that shadows never turn grey. */
export function darkenColour(colour: string, ratio = 0.12): string {
  if (isDarkColour(colour)) return mixColours(colour, '#000000', ratio)
  if (getBrightness(colour) > 230) return mixColours(colour, '#A8682C', ratio * 1.5)
  return mixColours(colour, '#5C2410', ratio)
}

export function lightenColour(colour: string, ratio = 0.3): string {
  return mixColours(colour, '#FFFAF2', ratio)
}

export function isDarkColour(colour: string): boolean {
  return getBrightness(colour) < 90
}

/** Approximates brightness, from 0 to 255, by the green channel. */
function getBrightness(colour: string): number {
  return parseInt(colour.slice(3, 5), 16)
}
