import { inflateSync } from 'node:zlib'

function listHexCodes(text: string) {
  const strings = text.match(/<[0-9a-f ]+>/g) ?? []
  return strings.map((string) => string.match(/\w{4}/g).map((hex) => parseInt(hex, 16)))
}

/** Returns the page's glyphs decoded once with each font. Text is legible in its own font's entry. */
export function extractPdfTexts(pdf: Buffer) {
  const streams = [...pdf.toString('latin1').matchAll(/\nstream\n(x\x9c.*?)\nendstream/gs)]
    .map(([, content]) => inflateSync(Buffer.from(content, 'latin1')).toString('latin1'))
    .join('\n')
  const glyphIds = listHexCodes(streams.match(/^\[<.*\] TJ$/gm).join('')).flat()

  return [...streams.matchAll(/beginbfrange\n.*?\[(.*?)\]/g)].map(([, unicodeMap]) => {
    const characters = listHexCodes(unicodeMap).map((codes) => String.fromCharCode(...codes))
    return glyphIds.map((glyphId) => characters[glyphId]).join('')
  })
}
