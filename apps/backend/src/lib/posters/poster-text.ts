// The ranges that Noto Sans SC covers in full: Latin-1, common punctuation, kana and Han.
const UNSUPPORTED_CHARACTER =
  /[^\x20-\x7e\xa1-\xff–—‘’“”…•\u3001-\u3011\u3041-\u3096\u30a1-\u30fc\u4e00-\u9fd0\uff01-\uff5e]/gu

// A line may break after a space or a Han character, but not before closing punctuation.
const UNBREAKABLE_RUN = /(?:\p{Script=Han}[\p{Po}\p{Pe}\p{Pf}]*|[^\p{Script=Han} ]+) ?/gu

/** Returns one line of text that the font can draw: "𝐌" becomes "M", and emoji are dropped. */
export function toPrintableText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Extended_Pictographic}]/gu, ' ')
    .replace(UNSUPPORTED_CHARACTER, (character) => character.normalize('NFKD'))
    .replace(UNSUPPORTED_CHARACTER, '')
    .replace(/ +/g, ' ')
    .replace(/ (?=[.,!?，。！？])/g, '')
    .trim()
}

/** Breaks `text` into at most `maxLineCount` lines that fit, ending with an ellipsis if it is cut. */
export function wrapText(
  text: string,
  maxLineCount: number,
  fitsLine: (line: string) => boolean,
): string[] {
  const runs = (text.match(UNBREAKABLE_RUN) ?? []).flatMap((run) =>
    fitsLine(run.trimEnd()) ? [run] : [...run],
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
      while (line && !fitsLine(`${line.trimEnd()}…`)) line = line.slice(0, -1)
      return [...lines, `${line.trimEnd()}…`]
    }
  }
  return line ? [...lines, line.trimEnd()] : lines
}
