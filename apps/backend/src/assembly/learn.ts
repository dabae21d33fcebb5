import { GUIDE_PICTURES_PATH } from '@pulang/shared/rules/guides'
import express, { Router } from 'express'
import { defineScheduledJob } from '../jobs/job'
import { GUIDE_PICTURES_DIRECTORY } from '../lib/guides/bundled-guides'
import { STICKERS_DIRECTORY, STICKERS_PATH } from '../lib/stickers/sticker-packs'
import { createGuideRoutes } from '../routes/guide-routes'
import { createNewsRoutes } from '../routes/news-routes'
import { createStickerRoutes } from '../routes/sticker-routes'
import { ArticleService } from '../services/article-service'
import { FeedService } from '../services/feed-service'
import { GuideService } from '../services/guide-service'
import { StickerService } from '../services/sticker-service'
import type { Core, Feature } from './feature'

// A browser shows a cached picture offline only while it is fresh.
const PICTURE_OPTIONS = { maxAge: '90d', fallthrough: false }

export function assembleLearn({ context, photos }: Core): Feature {
  const guides = new GuideService(context)
  const feeds = new FeedService(context)
  return {
    routes: [
      ...createGuideRoutes(guides),
      ...createNewsRoutes(new ArticleService(context, photos), feeds),
      ...createStickerRoutes(new StickerService(context)),
    ],
    routers: [
      Router()
        .use(GUIDE_PICTURES_PATH, express.static(GUIDE_PICTURES_DIRECTORY, PICTURE_OPTIONS))
        .use(STICKERS_PATH, express.static(STICKERS_DIRECTORY, PICTURE_OPTIONS)),
    ],
    jobs: [defineScheduledJob('refresh_feeds', '17 * * * *', () => feeds.refreshEnabledFeeds())],
    start: () => guides.loadBundledGuides(),
  }
}
