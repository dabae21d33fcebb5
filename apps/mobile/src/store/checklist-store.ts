import { createPrivateStore } from './private-store'

/** The steps ticked off on each report's checklist, by report id. */
export const useChecklistStore = createPrivateStore<{ completedSteps: Record<string, string[]> }>(
  'report-checklists',
  1,
  { completedSteps: {} },
)

export function toggleChecklistStep(reportId: string, step: string): void {
  useChecklistStore.setState(({ completedSteps }) => {
    const steps = completedSteps[reportId] ?? []
    const nextSteps = steps.includes(step)
      ? steps.filter((other) => other !== step)
      : [...steps, step]
    return { completedSteps: { ...completedSteps, [reportId]: nextSteps } }
  })
}
