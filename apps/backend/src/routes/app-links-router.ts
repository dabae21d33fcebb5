import { Router } from 'express'
import type { Settings } from '../config/settings'
import { APP_BUNDLE_ID, SHARE_PREFIX } from '../lib/links'

/** Lets iOS and Android open share links in the app. Sign-in and other pages stay in the browser. */
export function createAppLinksRouter(settings: Settings): Router {
  const { APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = settings
  const appleApp = {
    appIDs: [`${APPLE_TEAM_ID}.${APP_BUNDLE_ID}`],
    components: [{ '/': `${SHARE_PREFIX}/*` }],
  }
  const androidApp = {
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: APP_BUNDLE_ID,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    },
  }

  return Router()
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details: APPLE_TEAM_ID ? [appleApp] : [] } })
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      response.json(ANDROID_CERT_FINGERPRINTS.length > 0 ? [androidApp] : [])
    })
}
