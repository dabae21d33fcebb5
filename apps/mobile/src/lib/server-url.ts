let serverUrl = ''

/** Called once by the entry point, before the app renders. */
export function setServerUrl(url: string): void {
  serverUrl = url.replace(/\/$/, '')
}

export function getServerUrl(): string {
  return serverUrl
}
