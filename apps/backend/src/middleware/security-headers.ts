import type { RequestHandler } from 'express'
import helmet from 'helmet'
import type { Settings } from '../config/settings'
import { listRedirectUris } from '../lib/links'

const MAPBOX_HOSTS = 'https://*.mapbox.com'

function toCspSource(uri: string): string {
  const { origin, protocol } = new URL(uri)
  return protocol.startsWith('http') ? origin : protocol
}

export function createSecurityHeaders(settings: Settings): RequestHandler {
  const ownSources = ["'self'", settings.PUBLIC_URL, 'data:', 'blob:']
  return helmet({
    // The sign-in popup reports back through window.opener, which this policy would sever.
    crossOriginOpenerPolicy: false,
    // The web app may be served from another origin than its photos.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Mapbox checks the referrer's origin against a token's URL restrictions.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        // Browsers apply form-action to the redirect that follows a form post.
        formAction: ["'self'", ...listRedirectUris(settings).map(toCspSource)],
        imgSrc: [...ownSources, 'https:'],
        connectSrc: [...ownSources, MAPBOX_HOSTS],
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: settings.PUBLIC_URL.startsWith('https:') ? [] : null,
      },
    },
  })
}
