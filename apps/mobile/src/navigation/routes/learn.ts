import { createLazyScreen } from '../lazy-screen'
import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    Learn: undefined
    Guide: { slug: string }
    News: undefined
    Article: { id: string }
    Stickers: undefined
    ManageGuides: undefined
    GuideEditor: { id?: string } | undefined
    ManageNews: undefined
    ArticleEditor: { id?: string } | undefined
    FeedEditor: { id?: string } | undefined
  }
}

function loadScreens(): Promise<typeof import('@/screens/learn/learn-screens')> {
  return import('@/screens/learn/learn-screens')
}

export const learnRoutes: RouteDefinitions = {
  Guide: {
    component: createLazyScreen(async () => (await loadScreens()).GuideScreen),
    path: 'guides/:slug',
  },
  News: {
    component: createLazyScreen(async () => (await loadScreens()).NewsScreen),
    path: 'news',
  },
  Article: {
    component: createLazyScreen(async () => (await loadScreens()).ArticleScreen),
    path: 'news/:id',
  },
  Stickers: {
    component: createLazyScreen(async () => (await loadScreens()).StickersScreen),
    path: 'stickers',
  },
  ManageGuides: {
    component: createLazyScreen(async () => (await loadScreens()).ManageGuidesScreen),
    path: 'manage/guides',
    requiredRole: 'admin',
  },
  GuideEditor: {
    component: createLazyScreen(async () => (await loadScreens()).GuideEditorScreen),
    path: 'manage/guides/edit',
    requiredRole: 'admin',
  },
  ManageNews: {
    component: createLazyScreen(async () => (await loadScreens()).ManageNewsScreen),
    path: 'manage/news',
    requiredRole: 'admin',
  },
  ArticleEditor: {
    component: createLazyScreen(async () => (await loadScreens()).ArticleEditorScreen),
    path: 'manage/news/edit',
    requiredRole: 'admin',
  },
  FeedEditor: {
    component: createLazyScreen(async () => (await loadScreens()).FeedEditorScreen),
    path: 'manage/news/feed',
    requiredRole: 'admin',
  },
}
