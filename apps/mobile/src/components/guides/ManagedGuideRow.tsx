import type { ManagedGuideCard } from '@pulang/shared/contracts/guides'
import { LOCALE_NAMES, LOCALES } from '@pulang/shared/rules/locale'
import { useNavigation } from '@react-navigation/native'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { joinFacts } from '@/lib/format'
import { useLocale } from '@/store/preferences-store'
import { Badge } from '../ui/Badge'
import { Row } from '../ui/Layout'
import { GuideRow } from './GuideRow'

export function ManagedGuideRow({ guide }: { readonly guide: ManagedGuideCard }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const title = guide.titles[useLocale()] || guide.titles.en
  const summary = joinFacts([
    t(`learn.guides.categories.${guide.category}`),
    t(`learn.manage.guides.origins.${guide.origin}`),
  ])
  return (
    <GuideRow
      guide={{ title, summary, picture: guide.picture }}
      onPress={() => navigation.navigate('GuideEditor', { id: guide.id })}
    >
      <Row wrap gap="xs">
        {!guide.isPublished && <Badge icon={EyeOff} label={t('learn.manage.unpublished')} />}
        {LOCALES.filter((locale) => guide.titles[locale] === '').map((locale) => (
          <Badge
            key={locale}
            tone="warning"
            label={t('learn.manage.guides.missing', { language: LOCALE_NAMES[locale] })}
          />
        ))}
      </Row>
    </GuideRow>
  )
}
