import {
  moderationApi,
  type Decision,
  type ModerationCase,
} from '@pulang/shared/contracts/moderation'
import { countReasons, listCaseActions, STATUS_AFTER_ACTION } from '@pulang/shared/rules/moderation'
import { useNavigation } from '@react-navigation/native'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useModerationAction } from '@/hooks/api/use-moderation'
import { showToast } from '@/store/overlay-store'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { HideSheet } from './HideSheet'

export function CaseActions({ item }: { readonly item: ModerationCase }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const decideCase = useModerationAction(moderationApi.decideCase)
  const [isHideSheetOpen, setIsHideSheetOpen] = useState(false)

  function submitDecision(body: Decision): void {
    const onSuccess = (): void => {
      setIsHideSheetOpen(false)
      showToast(t(`trust.outcomes.${body.action}`))
      navigation.goBack()
    }
    if (!decideCase.isPending) decideCase.mutate({ params: { id: item.id }, body }, { onSuccess })
  }

  return (
    <>
      <ButtonRow>
        {listCaseActions(item).map((action) => (
          <Button
            key={action}
            variant={STATUS_AFTER_ACTION[action] === 'actioned' ? 'danger' : 'outline'}
            label={t(`trust.actions.${action}`)}
            loading={decideCase.isPending && decideCase.variables.body.action === action}
            onPress={() =>
              action === 'hide' ? setIsHideSheetOpen(true) : submitDecision({ action })
            }
          />
        ))}
      </ButtonRow>
      <HideSheet
        visible={isHideSheetOpen}
        initialReason={countReasons(item.reasons)[0]?.reason}
        isSubmitting={decideCase.isPending}
        onSubmit={(reason) => submitDecision({ action: 'hide', reason })}
        onClose={() => setIsHideSheetOpen(false)}
      />
    </>
  )
}
