import path from 'node:path'
import compression from 'compression'
import express, { Router } from 'express'

const CONTENT_HASHED = { immutable: true, maxAge: '1y', fallthrough: false }

/** Serves the web export. Any other path is a screen of the single-page app. */
export function createWebAppRouter(webDirectory: string): Router {
  const root = path.resolve(webDirectory)
  return Router()
    .use(compression())
    .use('/_expo', express.static(path.join(root, '_expo'), CONTENT_HASHED))
    .use('/assets', express.static(path.join(root, 'assets'), CONTENT_HASHED))
    .use(express.static(root, { index: false }))
    .get('/{*screenPath}', (_request, response) => response.sendFile('index.html', { root }))
}
