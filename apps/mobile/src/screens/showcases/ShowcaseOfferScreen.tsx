import HouseHeart from 'lucide-react-native/icons/house-heart'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { PhotoCarousel } from '@/components/photos/PhotoCarousel'
import { Button } from '@/components/ui/Button'
import { getVisibleData, QueryView } from '@/components/ui/QueryView'
import { ScrollScreen } from '@/components/ui/Screen'
import { Text } from '@/components/ui/Text'
import { useAcceptShowcaseOffer, useShowcaseOffer } from '@/hooks/api/use-showcases'
import type { ScreenProps } from '@/lib/navigation'

export function ShowcaseOfferScreen({
  route,
  navigation,
}: ScreenProps<'ShowcaseOffer'>): JSX.Element {
  const { t } = useTranslation()
  const { listingId } = route.params
  const query = useShowcaseOffer(listingId)
  const offer = getVisibleData(query)
  const acceptance = useAcceptShowcaseOffer(({ id }) => navigation.replace('Showcase', { id }))

  function openShowcase(): void {
    if (offer?.showcaseId) navigation.replace('Showcase', { id: offer.showcaseId })
    else acceptance.mutate({ params: { id: listingId } })
  }

  return (
    <ScrollScreen
      width="narrow"
      title={t('showcase.detailTitle')}
      footer={
        offer && (
          <Button
            icon={HouseHeart}
            label={t(offer.showcaseId ? 'showcase.offer.open' : 'showcase.offer.accept')}
            loading={acceptance.isPending}
            onPress={openShowcase}
          />
        )
      }
    >
      <QueryView query={query}>
        {({ name, photos, showcaseId }) => (
          <>
            <PhotoCarousel photos={photos} />
            <Text variant="headline" role="heading" aria-level={2} centered>
              {t('showcase.offer.title', { name })}
            </Text>
            <Text tone="secondary" centered>
              {showcaseId ? t('showcase.offer.accepted', { name }) : t('showcase.offer.body')}
            </Text>
          </>
        )}
      </QueryView>
    </ScrollScreen>
  )
}
