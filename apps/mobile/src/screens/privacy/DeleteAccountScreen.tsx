import { formatMobileNumber } from '@pulang/shared/rules/contact'
import { RETENTION } from '@pulang/shared/rules/privacy'
import Clock from 'lucide-react-native/icons/clock'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Package from 'lucide-react-native/icons/package'
import UserX from 'lucide-react-native/icons/user-x'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { DataExportRow } from '@/components/trust/DataExportRow'
import { InfoPoint } from '@/components/trust/InfoPoint'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { Column } from '@/components/ui/Layout'
import { ListGroup } from '@/components/ui/ListGroup'
import { ScrollScreen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useRequestDeletion } from '@/hooks/api/use-privacy'
import { formatErasureDate } from '@/lib/erasure-date'
import type { ScreenProps } from '@/lib/navigation'
import { confirmDeletion, showToast } from '@/store/overlay-store'
import { useCurrentUser } from '@/store/session-store'

const CONSEQUENCES = [
  { name: 'hiding', icon: EyeOff, tone: 'warning' },
  { name: 'wait', icon: Clock, tone: 'found' },
  { name: 'erasure', icon: UserX, tone: 'danger' },
  { name: 'orders', icon: Package, tone: 'neutral' },
] as const

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): JSX.Element {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const schedule = { days: RETENTION.deletionWaitDays, date: formatErasureDate() }
  const requestDeletion = useRequestDeletion(() => {
    navigation.popToTop()
    showToast(t('trust.deletion.requested', schedule))
  })

  async function handleDelete(): Promise<void> {
    const isConfirmed = await confirmDeletion(
      t('trust.deletion.confirmTitle'),
      t('trust.deletion.confirmBody', schedule),
    )
    if (isConfirmed) requestDeletion.mutate()
  }

  return (
    <ScrollScreen
      title={t('account.menu.deletion')}
      footer={
        <Button
          variant="danger"
          label={t('trust.deletion.action')}
          loading={requestDeletion.isPending}
          onPress={handleDelete}
        />
      }
    >
      {user && (
        <Text tone="secondary">
          {t('account.deletionIntro', { address: formatMobileNumber(user.authId) })}
        </Text>
      )}
      <Card>
        <Column gap="lg">
          {CONSEQUENCES.map(({ name, ...appearance }) => (
            <InfoPoint
              key={name}
              title={t(`trust.deletion.${name}.title`, schedule)}
              body={t(`trust.deletion.${name}.body`, schedule)}
              {...appearance}
            />
          ))}
        </Column>
      </Card>
      <ListGroup>
        <DataExportRow />
      </ListGroup>
    </ScrollScreen>
  )
}
