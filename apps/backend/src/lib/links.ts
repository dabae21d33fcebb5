import type { Settings } from '../config/settings'

const APP_SCHEME = 'pulang'
export const APP_BUNDLE_ID = 'my.pulang.app'

/** A public page is served at this prefix plus the deep-link path of the screen that it mirrors. */
export const SHARE_PREFIX = '/share'

export function buildShareUrl(publicUrl: string, appPath: string): string {
  return `${publicUrl}${SHARE_PREFIX}${appPath}`
}

export function buildAppUrl(appPath: string): string {
  return `${APP_SCHEME}:/${appPath}`
}

/** The addresses to which a browser hand-off (sign-in or payment) may return. */
export function listRedirectUris(settings: Settings): string[] {
  const returnPath = '/browser-return'
  const webOrigins = [settings.PUBLIC_URL, ...settings.APP_ORIGINS]
  return [
    buildAppUrl(returnPath),
    ...webOrigins.map((origin) => `${origin}${returnPath}`),
    ...settings.EXTRA_REDIRECT_URIS,
  ]
}
