import type { Page } from '@playwright/test'

/**
 * Makes the server unreachable while the app's own files still load, so that a reload is a cold
 * start without a signal. Unlike `page.route`, this keeps the HTTP cache. Returns the undo.
 */
export async function disconnectFromServer(page: Page) {
  const session = await page.context().newCDPSession(page)
  await session.send('Network.enable')

  async function blockUrls(urls: string[]) {
    await session.send('Network.setBlockedURLs', { urls })
    await page.evaluate('navigator.connection.dispatchEvent(new Event("change"))')
  }

  await blockUrls(['*/api/v1/*', '*/healthz*'])
  return () => blockUrls([])
}

export function readStoredData(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage))
}
