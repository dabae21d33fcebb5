import { useNavigation } from '@react-navigation/native'
import PawPrint from 'lucide-react-native/icons/paw-print'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useBrowseListings } from '@/hooks/api/use-listings'
import { useOpenBrowse } from '@/hooks/use-open-browse'
import { useRequireSignIn } from '@/hooks/use-require-sign-in'
import { Carousel } from '../ui/Carousel'
import { Notice } from '../ui/Notice'
import { QueryView } from '../ui/QueryView'
import { useColumnCount } from '../ui/screen-layout'
import { Section } from '../ui/Section'
import { PetCard } from './PetCard'
import { PetGridSkeleton } from './PetGrid'

const CARD_WIDTH = 164
const CARD_COUNT = 8

export function HomePetsSection(): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openBrowse = useOpenBrowse()
  const requireSignIn = useRequireSignIn()
  const columnCount = useColumnCount(CARD_WIDTH, 2)
  // Browse starts with the same query, so it opens with its first page already loaded.
  const query = useBrowseListings({ sort: 'newest' })
  const listPetAction = {
    label: t('listings.listPet'),
    onPress: (): void => requireSignIn(() => navigation.navigate('PetEditor')),
  }

  return (
    <Section
      title={t('listings.home.newest')}
      action={{ label: t('listings.browse.all'), onPress: openBrowse }}
    >
      <QueryView
        isInline
        query={query}
        skeleton={<PetGridSkeleton rowCount={1} columnCount={columnCount} />}
      >
        {(listings) =>
          listings.length === 0 ? (
            <Notice icon={PawPrint} message={t('listings.home.empty')} action={listPetAction} />
          ) : (
            <Carousel>
              {listings.slice(0, CARD_COUNT).map((listing) => (
                <View key={listing.id} style={styles.card}>
                  <PetCard listing={listing} layout="grid" />
                </View>
              ))}
            </Carousel>
          )
        }
      </QueryView>
    </Section>
  )
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH },
})
