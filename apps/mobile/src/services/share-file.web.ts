const REVOKE_DELAY_MS = 60_000

/** In a browser, the file is downloaded. */
export function shareFile(content: ArrayBuffer, fileName: string, mimeType: string): Promise<void> {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }))
  link.download = fileName
  link.click()
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS)
  return Promise.resolve()
}
