import { darkColors, lightColors } from '../colors'

const TONES = ['action', 'success', 'danger', 'warning', 'lost', 'found']
const TEXT_PAIRS = [
  ...['text', 'secondary', ...TONES].flatMap((tone) => [
    [tone, 'page'],
    [tone, 'card'],
  ]),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Tint`],
    ['text', `${tone}Tint`],
  ]),
  ['text', 'tint'],
  ['secondary', 'tint'],
  ['action', 'tint'],
  ['action', 'thumb'],
  ['action', 'warningTint'],
  ['text', 'accentTint'],
  ['onAction', 'actionFill'],
]

// Relative luminance and contrast ratio as WCAG 2 defines them.
function computeLuminance(hexColor: string) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function computeContrast(...hexColors: string[]) {
  const luminances = hexColors.map(computeLuminance)
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05)
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test('text has a contrast of at least 4.5 on its backgrounds', () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => computeContrast(colors[text], colors[background]) < 4.5,
    )
    expect(failingPairs).toEqual([])
  })
})
