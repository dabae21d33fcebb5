interface MarkdownSyntax {
  prefix: string
  suffix?: string
  /** Set for a block format, which starts at the beginning of a line and marks each later line. */
  linePrefix?: string
}

const SYNTAX = {
  heading: { prefix: '## ', linePrefix: '' },
  bold: { prefix: '**', suffix: '**' },
  list: { prefix: '- ', linePrefix: '- ' },
  steps: { prefix: '1. ', linePrefix: '1. ' },
  link: { prefix: '[', suffix: '](https://)' },
  image: { prefix: '![', suffix: '](https://)' },
  warning: { prefix: '> [!WARNING]\n> ', linePrefix: '> ' },
  tip: { prefix: '> [!TIP]\n> ', linePrefix: '> ' },
} satisfies Record<string, MarkdownSyntax>

export type MarkdownFormat = keyof typeof SYNTAX

export interface TextSelection {
  start: number
  end: number
}

/** Formats the selected part of `text`. `caretIndex` is the end of that part in the result. */
export function applyMarkdownFormat(
  text: string,
  { start, end }: TextSelection,
  format: MarkdownFormat,
): { text: string; caretIndex: number } {
  const { prefix, suffix = '', linePrefix }: MarkdownSyntax = SYNTAX[format]
  const startIndex = linePrefix === undefined ? start : text.slice(0, start).lastIndexOf('\n') + 1
  // Markdown ignores a closing marker that follows a space.
  const selectedText = text.slice(startIndex, end).trimEnd()
  const formattedText = prefix + selectedText.replace(/\n(?=.)/g, `\n${linePrefix ?? ''}`)
  const textBeforeCaret = text.slice(0, startIndex) + formattedText
  return {
    text: textBeforeCaret + suffix + text.slice(startIndex + selectedText.length),
    caretIndex: textBeforeCaret.length,
  }
}
