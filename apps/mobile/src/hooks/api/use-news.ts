import {
  feedsApi,
  newsApi,
  type ArticleCard,
  type ManagedArticleCard,
} from '@pulang/shared/contracts/news'
import {
  useApiMutation,
  useApiPages,
  useApiQuery,
  type ApiMutation,
  type ApiQuery,
  type PagedQuery,
} from './use-api'

export const NEWS_READ_ENDPOINTS = [
  newsApi.listArticles,
  newsApi.getArticle,
  newsApi.listManagedArticles,
  newsApi.getManagedArticle,
  feedsApi.listFeeds,
]

export function useArticles(): PagedQuery<ArticleCard> {
  return useApiPages(newsApi.listArticles, { query: {} })
}

export function useArticle(id: string): ApiQuery<typeof newsApi.getArticle> {
  return useApiQuery(newsApi.getArticle, { params: { id } })
}

export function useManagedArticles(): PagedQuery<ManagedArticleCard> {
  return useApiPages(newsApi.listManagedArticles, { query: {} })
}

export function useManagedArticle(id: string): ApiQuery<typeof newsApi.getManagedArticle> {
  return useApiQuery(newsApi.getManagedArticle, { params: { id } }, { staleTime: 0 })
}

export function useFeeds(): ApiQuery<typeof feedsApi.listFeeds> {
  return useApiQuery(feedsApi.listFeeds, {})
}

export function useUpdateFeed(): ApiMutation<typeof feedsApi.updateFeed> {
  return useApiMutation(feedsApi.updateFeed, { invalidates: NEWS_READ_ENDPOINTS })
}

export function useRefreshFeed(): ApiMutation<typeof feedsApi.refreshFeed> {
  return useApiMutation(feedsApi.refreshFeed, { invalidates: NEWS_READ_ENDPOINTS })
}

export function useDeleteFeed(): ApiMutation<typeof feedsApi.deleteFeed> {
  return useApiMutation(feedsApi.deleteFeed, { invalidates: NEWS_READ_ENDPOINTS })
}
