import Heart from 'lucide-react-native/icons/heart'
import HousePlus from 'lucide-react-native/icons/house-plus'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { InboxButton } from '@/components/chat/InboxButton'
import { NearestVetButton } from '@/components/directory/NearestVetButton'
import { HomePetsSection } from '@/components/listings/HomePetsSection'
import { HomeSearchCard } from '@/components/listings/HomeSearchCard'
import { HomeNewsSection } from '@/components/news/HomeNewsSection'
import { NotificationsButton } from '@/components/notifications/NotificationsButton'
import { HomeReportActions } from '@/components/reports/HomeReportActions'
import { HomeReportsSection } from '@/components/reports/HomeReportsSection'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { IconButton } from '@/components/ui/IconButton'
import { BrandMark } from '@/components/ui/Illustration'
import { ScrollScreen } from '@/components/ui/Screen'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import type { ScreenProps } from '@/lib/navigation'

export function HomeScreen({ navigation }: ScreenProps<'Home'>): JSX.Element {
  const { t } = useTranslation()
  const requireSignIn = useRequireSignIn()
  const actions = (
    <>
      <NotificationsButton />
      <IconButton
        icon={Heart}
        label={t('listings.favourites.title')}
        onPress={() => requireSignIn(() => navigation.navigate('Favourites'))}
      />
      <InboxButton />
    </>
  )

  return (
    <ScrollScreen isRoot title="Pulang" leading={<BrandMark size={32} />} actions={actions}>
      <HomeSearchCard />
      <HomeReportActions />
      <HomePetsSection />
      <ButtonRow>
        <Button
          variant="tonal"
          icon={HousePlus}
          label={t('listings.home.rehome')}
          onPress={() => requireSignIn(() => navigation.navigate('PetEditor'))}
        />
        <NearestVetButton />
      </ButtonRow>
      <HomeReportsSection />
      <HomeNewsSection />
    </ScrollScreen>
  )
}
