import Heart from 'lucide-react-native/icons/heart'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { InboxButton } from '@/components/chat/InboxButton'
import { HomeActions } from '@/components/home/HomeActions'
import { HomePetsSection } from '@/components/home/HomePetsSection'
import { HomeSearch } from '@/components/home/HomeSearch'
import { LatestNewsSection } from '@/components/news/LatestNewsSection'
import { NotificationsButton } from '@/components/notifications/NotificationsButton'
import { HomeReportsSection } from '@/components/reports/HomeReportsSection'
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
    <ScrollScreen
      isRoot
      width="wide"
      title="Pulang"
      leading={<BrandMark size={32} />}
      actions={actions}
    >
      <HomeSearch />
      <HomePetsSection />
      <HomeActions />
      <HomeReportsSection />
      <LatestNewsSection />
    </ScrollScreen>
  )
}
