import type { CutenessResult } from '@pulang/shared/contracts/assistant'
import {
  CUTENESS_FACTORS,
  MAX_FACTOR_POINTS,
  type CutenessFactor,
} from '@pulang/shared/rules/assistant'
import Check from 'lucide-react-native/icons/check'
import Lightbulb from 'lucide-react-native/icons/lightbulb'
import type { JSX, PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Column, Row } from '../ui/Layout'
import { Notice } from '../ui/Notice'
import { ProgressBar } from '../ui/ProgressBar'
import { Text } from '../ui/Text'
import { EngineLabel } from './AiNotes'
import { CutenessGauge } from './CutenessGauge'

function selectVerdict(score: number): 'high' | 'medium' | 'low' {
  if (score >= 88) return 'high'
  return score >= 70 ? 'medium' : 'low'
}

interface FactorBarProps {
  readonly factor: CutenessFactor
  readonly points: number
}

function FactorBar({ factor, points }: FactorBarProps): JSX.Element {
  const { t } = useTranslation()
  const maxPoints = MAX_FACTOR_POINTS[factor]

  return (
    <Column accessible gap="xs">
      <Row wrap gap="none" justify="space-between">
        <Text variant="caption">{t(`assistant.cuteness.factors.${factor}`)}</Text>
        <Text variant="caption" tone="secondary">{`${points}/${maxPoints}`}</Text>
      </Row>
      <ProgressBar progress={points / maxPoints} />
    </Column>
  )
}

/** `children` are the actions on the result. */
export function CutenessBreakdown({
  result,
  children,
}: PropsWithChildren<{ readonly result: CutenessResult }>): JSX.Element {
  const { t } = useTranslation()
  const { score, factorPoints, tips } = result
  return (
    <Column>
      <Text variant="title" role="heading" aria-level={2} aria-live="polite">
        {t(`assistant.cuteness.verdicts.${selectVerdict(score)}`)}
      </Text>
      <Row gap="lg">
        <CutenessGauge score={score} />
        <Column gap="sm" fill>
          {CUTENESS_FACTORS.map((factor) => (
            <FactorBar key={factor} factor={factor} points={factorPoints[factor]} />
          ))}
        </Column>
      </Row>
      <Column gap="sm">
        {tips.map((tip) => (
          <Notice key={tip} icon={Lightbulb} message={tip} />
        ))}
        {tips.length === 0 && (
          <Notice tone="success" icon={Check} message={t('assistant.cuteness.noTips')} />
        )}
      </Column>
      {children}
      <Text variant="small" tone="secondary">
        {t('assistant.cuteness.meaning')}
      </Text>
      <EngineLabel name={t('assistant.cuteness.engine')} />
    </Column>
  )
}
