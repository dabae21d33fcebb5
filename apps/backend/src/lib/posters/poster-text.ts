// A line may break after a space or a Han character, but not before closing punctuation.
const UNBREAKABLE_RUN = /(?:\p{Script=Han}[\p{Po}\p{Pe}\p{Pf}]*|[^\p{Script=Han} ]+) ?/gu

// The bold and italic "fonts" of social media posts, which are mathematical symbols.
const STYLED_LETTER = /[\u{1d400}-\u{1d7ff}]/gu
// Asks for a colour emoji, which would come from the fonts of the host, if it has any.
const EMOJI_VARIATION_SELECTOR = '\ufe0f'

const graphemeSegmenter = new Intl.Segmenter()

function splitIntoGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment)
}

/** Returns `text` as one line, with "𝐌" as "M". */
export function toPrintableText(text: string): string {
  return text
    .replace(STYLED_LETTER, (letter) => letter.normalize('NFKC'))
    .replaceAll(EMOJI_VARIATION_SELECTOR, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
}

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export function isRightToLeft(text: string): boolean {
  return /^\P{L}*(?=\p{L})\p{Script=Arabic}/u.test(text)
}

/** Keeps digit groups in order: after Jawi text, "012-345" would otherwise print as "345-012". */
export function isolateNumbers(text: string): string {
  return text.replace(/\+?\d[\d -]*\d/g, '\u2066$&\u2069')
}

/** Breaks `text` into at most `maxLineCount` lines that fit, ending with an ellipsis if it is cut. */
export function wrapText(
  text: string,
  maxLineCount: number,
  fitsLine: (line: string) => boolean,
): string[] {
  const runs = (text.match(UNBREAKABLE_RUN) ?? []).flatMap((run) =>
    fitsLine(run.trimEnd()) ? [run] : splitIntoGraphemes(run),
  )
  const lines: string[] = []
  let line = ''
  for (const run of runs) {
    if (fitsLine((line + run).trimEnd())) {
      line += run
    } else if (lines.length + 1 < maxLineCount) {
      lines.push(line.trimEnd())
      line = run
    } else {
      while (line && !fitsLine(`${line.trimEnd()}…`)) {
        line = splitIntoGraphemes(line).slice(0, -1).join('')
      }
      return [...lines, `${line.trimEnd()}…`]
    }
  }
  return line ? [...lines, line.trimEnd()] : lines
}
