import { feedsApi, newsApi } from '@pulang/shared/contracts/news'
import type { ArticleService } from '../services/article-service'
import type { FeedService } from '../services/feed-service'
import { defineRoute, type Route } from './route'

export function createNewsRoutes(articles: ArticleService, feeds: FeedService): Route[] {
  return [
    defineRoute(newsApi.listArticles, ({ query }) => articles.listArticles(query)),
    defineRoute(newsApi.getArticle, ({ params }) => articles.getArticle(params.id)),
    defineRoute(newsApi.listManagedArticles, ({ query }) => articles.listManagedArticles(query)),
    defineRoute(newsApi.getManagedArticle, ({ params }) => articles.getManagedArticle(params.id)),
    defineRoute(newsApi.createArticle, ({ actor, body }) => articles.createArticle(actor, body)),
    defineRoute(newsApi.updateArticle, ({ actor, params, body }) =>
      articles.updateArticle(actor, params.id, body),
    ),
    defineRoute(newsApi.deleteArticle, ({ params }) => articles.deleteArticle(params.id)),
    defineRoute(feedsApi.listFeeds, () => feeds.listFeeds()),
    defineRoute(feedsApi.createFeed, ({ body }) => feeds.createFeed(body)),
    defineRoute(feedsApi.updateFeed, ({ params, body }) => feeds.updateFeed(params.id, body)),
    defineRoute(feedsApi.refreshFeed, ({ params }) => feeds.refreshFeed(params.id)),
    defineRoute(feedsApi.deleteFeed, ({ params }) => feeds.deleteFeed(params.id)),
  ]
}
