import BookOpen from 'lucide-react-native/icons/book-open'
import Newspaper from 'lucide-react-native/icons/newspaper'
import Package from 'lucide-react-native/icons/package'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Users from 'lucide-react-native/icons/users'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { ScrollScreen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import type { ScreenProps } from '@/lib/navigation'

const SECTIONS = [
  {
    name: 'content',
    tone: 'action',
    rows: [
      { name: 'places', icon: Stethoscope, screen: 'ManagePlaces' },
      { name: 'guides', icon: BookOpen, screen: 'ManageGuides' },
      { name: 'news', icon: Newspaper, screen: 'ManageNews' },
    ],
  },
  {
    name: 'shop',
    tone: 'warning',
    rows: [
      { name: 'products', icon: ShoppingBag, screen: 'ManageProducts' },
      { name: 'orders', icon: Package, screen: 'ManageOrders' },
    ],
  },
  { name: 'team', tone: 'found', rows: [{ name: 'roles', icon: Users, screen: 'ManageRoles' }] },
] as const

export function ManageScreen({ navigation }: ScreenProps<'Manage'>): JSX.Element {
  const { t } = useTranslation()
  return (
    <ScrollScreen title={t('account.menu.manage')}>
      {SECTIONS.map((section) => (
        <Section key={section.name} title={t(`manage.sections.${section.name}`)}>
          <ListGroup>
            {section.rows.map(({ name, icon, screen }) => (
              <ListRow
                key={name}
                icon={icon}
                iconTone={section.tone}
                title={t(`manage.${name}.title`)}
                subtitle={t(`manage.${name}.summary`)}
                onPress={() => navigation.navigate(screen)}
              />
            ))}
          </ListGroup>
        </Section>
      ))}
    </ScrollScreen>
  )
}
