import Languages from 'lucide-react-native/icons/languages'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { NearestVetButton } from '@/components/directory/NearestVetButton'
import { GuideContent } from '@/components/guides/GuideContent'
import { GuideGrid } from '@/components/guides/GuideGrid'
import { Notice } from '@/components/ui/Notice'
import { QueryFallback } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { Section } from '@/components/ui/Section'
import { ShareButton } from '@/components/ui/ShareButton'
import { DetailSkeleton } from '@/components/ui/Skeleton'
import { useGuides } from '@/hooks/api/use-guides'
import type { ScreenProps } from '@/lib/navigation'
import { RequestError } from '@/lib/request-error'
import { getServerUrl } from '@/lib/server-url'
import { useLocale } from '@/store/preferences-store'

const MAX_RELATED_COUNT = 4

export function GuideScreen({ route }: ScreenProps<'Guide'>): JSX.Element {
  const { t } = useTranslation()
  const locale = useLocale()
  const { guides, download } = useGuides()
  const guide = guides.find(({ slug }) => slug === route.params.slug)
  const title = t('learn.guides.title')

  if (!guide) {
    const isMissing = download.isSuccess && download.fetchStatus === 'idle'
    const error = isMissing ? new RequestError('NOT_FOUND') : download.error
    return (
      <ScrollScreen title={title}>
        <QueryFallback query={{ ...download, error }} skeleton={<DetailSkeleton />} />
      </ScrollScreen>
    )
  }

  const relatedGuides = guides.filter(
    (other) => other !== guide && other.category === guide.category,
  )
  const shareButton = (
    <ShareButton message={guide.title} url={`${getServerUrl()}/guides/${guide.slug}`} />
  )
  return (
    <ScrollScreen
      title={title}
      actions={shareButton}
      footer={guide.category === 'first_aid' && <NearestVetButton />}
    >
      {guide.locale !== locale && (
        <Notice icon={Languages} message={t('learn.guides.otherLanguage')} />
      )}
      <GuideContent guide={guide} />
      {relatedGuides.length > 0 && (
        <Section title={t('learn.guides.related')}>
          <GuideGrid guides={relatedGuides.slice(0, MAX_RELATED_COUNT)} />
        </Section>
      )}
    </ScrollScreen>
  )
}
