import { useNavigation } from '@react-navigation/native'
import BookOpen from 'lucide-react-native/icons/book-open'
import Newspaper from 'lucide-react-native/icons/newspaper'
import Package from 'lucide-react-native/icons/package'
import ScrollText from 'lucide-react-native/icons/scroll-text'
import ShoppingBag from 'lucide-react-native/icons/shopping-bag'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Users from 'lucide-react-native/icons/users'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { Grid } from '@/components/ui/Grid'
import { ListGroup } from '@/components/ui/ListGroup'
import { ListRow } from '@/components/ui/ListRow'
import { ScrollScreen } from '@/components/ui/Screen'
import { useColumnCount } from '@/components/ui/screen-layout'
import { Section } from '@/components/ui/Section'

const MIN_COLUMN_WIDTH = 320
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
  {
    name: 'team',
    tone: 'found',
    rows: [
      { name: 'roles', icon: Users, screen: 'ManageRoles' },
      { name: 'audit', icon: ScrollText, screen: 'AuditLog' },
    ],
  },
] as const

function ManageSections(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <Grid columnCount={useColumnCount(MIN_COLUMN_WIDTH)}>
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
    </Grid>
  )
}

export function ManageScreen(): JSX.Element {
  const { t } = useTranslation()
  return (
    <ScrollScreen width="wide" title={t('account.menu.manage')}>
      <ManageSections />
    </ScrollScreen>
  )
}
