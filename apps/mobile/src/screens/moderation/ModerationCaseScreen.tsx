import type { ModerationCase } from '@pulang/shared/contracts/moderation'
import { useNavigation } from '@react-navigation/native'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { CaseActions } from '@/components/trust/CaseActions'
import { CaseFlags } from '@/components/trust/CaseFlags'
import { CaseItem } from '@/components/trust/CaseItem'
import { CaseMessages } from '@/components/trust/CaseMessages'
import { StandingCard } from '@/components/trust/StandingCard'
import { DetailLayout, DetailLayoutSkeleton } from '@/components/ui/DetailLayout'
import { Notice } from '@/components/ui/Notice'
import { getVisibleData, QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { Skeleton } from '@/components/ui/Skeleton'
import { useAccountStanding, useModerationCase } from '@/hooks/api/use-moderation'
import type { ScreenProps } from '@/lib/navigation'

function CaseContent({ item }: { readonly item: ModerationCase }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const standing = useAccountStanding(item.user.id)
  const isConversation = item.targetType === 'conversation'
  const hiddenKey = item.status === 'open' ? 'autoHidden' : 'hiddenByModerator'
  return (
    <>
      {item.isHidden && (
        <Notice tone="warning" icon={EyeOff} message={t(`trust.case.${hiddenKey}`)} />
      )}
      <DetailLayout
        leading={isConversation ? <CaseMessages item={item} /> : <CaseItem item={item} />}
      >
        {item.flags.length > 0 && <CaseFlags flags={item.flags} />}
        <Section
          title={t(isConversation ? 'trust.case.reportedUser' : 'trust.case.postedBy')}
          action={{
            label: t('trust.case.manageAccount'),
            onPress: () => navigation.navigate('AccountStanding', { id: item.user.id }),
          }}
        >
          <QueryView isInline query={standing} skeleton={<Skeleton height={180} />}>
            {(account) => <StandingCard account={account} />}
          </QueryView>
        </Section>
      </DetailLayout>
    </>
  )
}

export function ModerationCaseScreen({ route }: ScreenProps<'ModerationCase'>): JSX.Element {
  const { t } = useTranslation()
  const query = useModerationCase(route.params.id)
  const item = getVisibleData(query)
  return (
    <ScrollScreen
      width="wide"
      title={t('trust.case.title')}
      footer={item && <CaseActions item={item} />}
    >
      <QueryView query={query} skeleton={<DetailLayoutSkeleton />}>
        {(data) => <CaseContent item={data} />}
      </QueryView>
    </ScrollScreen>
  )
}
