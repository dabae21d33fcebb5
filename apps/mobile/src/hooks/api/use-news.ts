import type { Endpoint } from '@pulang/shared/contracts/endpoint'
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

export const NEWS_READS = [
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

export function useFeedMutation<E extends Endpoint>(
  endpoint: E,
  onError?: (error: Error) => void,
): ApiMutation<E> {
  return useApiMutation(endpoint, { invalidates: NEWS_READS, onError })
}
