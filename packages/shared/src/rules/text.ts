export function countCodePoints(text: string): number {
  return Array.from(text).length
}

/** Shortens `text` to at most `maxLength` code points, the last of which is an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text)
  if (codePoints.length <= maxLength) return text
  const prefix = codePoints.slice(0, maxLength - 1).join('')
  return `${prefix.trimEnd()}…`
}
