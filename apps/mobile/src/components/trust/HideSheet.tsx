import type { ComponentProps, JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Sheet } from '../ui/Sheet'
import { ReasonForm } from './ReasonForm'

type FormProps = Pick<
  ComponentProps<typeof ReasonForm>,
  'initialReason' | 'isSubmitting' | 'onSubmit'
>

interface HideSheetProps extends FormProps {
  readonly visible: boolean
  readonly onClose: () => void
}

export function HideSheet({ visible, onClose, ...formProps }: HideSheetProps): JSX.Element {
  const { t } = useTranslation()
  return (
    <Sheet visible={visible} title={t('trust.case.hideTitle')} onClose={onClose}>
      <ReasonForm
        isDestructive
        introduction={t('trust.case.hideIntro')}
        submitLabel={t('trust.actions.hide')}
        {...formProps}
      />
    </Sheet>
  )
}
