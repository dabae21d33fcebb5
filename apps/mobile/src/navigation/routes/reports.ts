import type { ReportKind } from '@pulang/shared/rules/reports'
import { createLazyScreen } from '../lazy-screen'
import type { RouteDefinitions } from '../route-definition'

declare module '@/lib/navigation' {
  interface ScreenParams {
    LostFound: undefined
    MyReports: undefined
    ReportDetail: { id: string }
    /** `id` edits a report; `showcaseId` starts a new one from a showcase profile. */
    ReportEditor: { id?: string; kind?: ReportKind; showcaseId?: string } | undefined
    ReportChecklist: { id: string; kind?: ReportKind }
    ReportMatches: { id: string }
    ReportSightings: { id: string }
    SightingEditor: { id: string }
    AlertSettings: undefined
  }
}

export const reportRoutes: RouteDefinitions = {
  MyReports: {
    component: createLazyScreen(
      async () => (await import('@/screens/reports/MyReportsScreen')).MyReportsScreen,
    ),
    path: 'account/reports',
    requiredRole: 'member',
  },
  ReportEditor: {
    component: createLazyScreen(
      async () => (await import('@/screens/reports/ReportEditorScreen')).ReportEditorScreen,
    ),
    path: 'report/:id?',
  },
  ReportDetail: {
    component: createLazyScreen(
      async () => (await import('@/screens/reports/ReportDetailScreen')).ReportDetailScreen,
    ),
    path: 'reports/:id',
  },
  ReportChecklist: {
    component: createLazyScreen(
      async () => (await import('@/screens/reports/ReportChecklistScreen')).ReportChecklistScreen,
    ),
    path: 'reports/:id/checklist',
    requiredRole: 'member',
  },
  ReportMatches: {
    component: createLazyScreen(
      async () => (await import('@/screens/reports/ReportMatchesScreen')).ReportMatchesScreen,
    ),
    path: 'reports/:id/matches',
    requiredRole: 'member',
  },
  ReportSightings: {
    component: createLazyScreen(
      async () => (await import('@/screens/reports/ReportSightingsScreen')).ReportSightingsScreen,
    ),
    path: 'reports/:id/sightings',
    requiredRole: 'member',
  },
  SightingEditor: {
    component: createLazyScreen(
      async () => (await import('@/screens/reports/SightingEditorScreen')).SightingEditorScreen,
    ),
    path: 'reports/:id/sightings/new',
  },
  AlertSettings: {
    component: createLazyScreen(
      async () => (await import('@/screens/reports/AlertSettingsScreen')).AlertSettingsScreen,
    ),
    path: 'alerts',
    requiredRole: 'member',
  },
}
