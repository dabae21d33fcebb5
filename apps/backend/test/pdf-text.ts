import { inflateSync } from 'node:zlib'

function readStream(source: string, objectNumber: string) {
  const pattern = new RegExp(`\\n${objectNumber} 0 obj\\n.*?stream\\n(.*?)\\nendstream`, 's')
  return inflateSync(Buffer.from(pattern.exec(source)[1], 'latin1')).toString('latin1')
}

/** A ToUnicode map has lines of `<glyph> <text>` and of `<first glyph> <last glyph> <first text>`. */
function decodeGlyph(unicodeMap: string, glyph: string) {
  const entries = [
    ...unicodeMap.split('endcodespacerange')[1].matchAll(/^<(\w+)> (?:<(\w+)> )?<(\w+)>$/gm),
  ]
  const entry = entries.find(([, first, last = first]) => first <= glyph && glyph <= last)
  if (!entry) return ''
  const codeUnits = entry[3].match(/\w{4}/g).map((hex) => parseInt(hex, 16))
  codeUnits[codeUnits.length - 1] += parseInt(glyph, 16) - parseInt(entry[1], 16)
  return String.fromCharCode(...codeUnits)
}

/** Returns the characters of the glyphs on the page, in drawing order. */
export function extractPdfText(pdf: Buffer) {
  const source = pdf.toString('latin1')
  const page = readStream(source, /\/Contents (\d+)/.exec(source)[1])
  // Skia names each font after its object number.
  const runs = [...page.matchAll(/\/F(\d+) [\d.]+ Tf(.*?)\nET/gs)]
  const characters = runs.flatMap(([, fontNumber, operators]) => {
    const [, mapNumber] = new RegExp(`\\n${fontNumber} 0 obj\\n.*?/ToUnicode (\\d+)`, 's').exec(
      source,
    )
    const unicodeMap = readStream(source, mapNumber)
    const glyphs = operators.match(/\w{4}(?=\w*> Tj)/g) ?? []
    return glyphs.map((glyph) => decodeGlyph(unicodeMap, glyph))
  })
  return characters.join('')
}
