import type { ReportKind } from '@pulang/shared/rules/reports'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { toggleChecklistStep, useChecklistStore } from '@/store/checklist-store'
import { spacing } from '@/theme/tokens'
import { Column } from '../ui/Layout'
import { ListGroup } from '../ui/ListGroup'
import { ProgressBar } from '../ui/ProgressBar'
import { SelectionMark } from '../ui/SelectionMark'
import { Text } from '../ui/Text'
import { Touchable } from '../ui/Touchable'

const STEPS = {
  lost: ['pound', 'search', 'share', 'vets', 'scams'],
  found: ['scan', 'ask', 'share', 'proof'],
} as const

interface ReportChecklistProps {
  readonly reportId: string
  readonly kind: ReportKind
  readonly isDog: boolean
}

export function ReportChecklist({ reportId, kind, isDog }: ReportChecklistProps): JSX.Element {
  const { t } = useTranslation()
  const completedSteps = useChecklistStore((state) => state.completedSteps[reportId]) ?? []
  const steps = STEPS[kind]
  const doneCount = steps.filter((step) => completedSteps.includes(step)).length

  return (
    <ListGroup>
      <Column gap="sm" style={styles.progress}>
        <Text variant="label" tone="secondary">
          {t('reports.checklist.progress', { done: doneCount, total: steps.length })}
        </Text>
        <ProgressBar progress={doneCount / steps.length} />
      </Column>
      {steps.map((step) => {
        const isDone = completedSteps.includes(step)
        return (
          <Touchable
            key={step}
            role="checkbox"
            aria-checked={isDone}
            onPress={() => toggleChecklistStep(reportId, step)}
            style={styles.step}
          >
            <SelectionMark isSelected={isDone} />
            <Column gap="xs" fill>
              <Text variant="strong" tone={isDone ? 'secondary' : 'neutral'}>
                {t(`reports.checklist.${step}.title`)}
              </Text>
              <Text variant="small" tone="secondary">
                {step === 'pound' && isDog
                  ? t('reports.checklist.pound.dogBody')
                  : t(`reports.checklist.${step}.body`)}
              </Text>
            </Column>
          </Touchable>
        )
      })}
    </ListGroup>
  )
}

const styles = StyleSheet.create({
  progress: { padding: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, padding: spacing.lg },
})
