export const MAX_URL_LENGTH = 2000

// The authority excludes "@" and "\", with which a URL can appear to name another host.
const WEB_URL_PATTERN = /^https?:\/\/[^\s/?#@\\]+(?:[/?#]\S*)?$/i

/** Returns whether `text` is an absolute http(s) URL without credentials. */
export function isWebUrl(text: string): boolean {
  return text.length <= MAX_URL_LENGTH && WEB_URL_PATTERN.test(text)
}

/** Returns the host of an http(s) URL, without a leading "www.". */
export function getSiteName(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?/i, '').replace(/[/?#].*/, '')
}
