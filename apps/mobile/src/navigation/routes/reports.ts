import type { ReportKind } from '@pulang/shared/rules/reports'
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

export const reportRoutes: RouteDefinitions = {}
