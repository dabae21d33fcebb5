import type { ImportRow } from '@pulang/shared/contracts/imports'
import { IMPORT_ACTIONS } from '@pulang/shared/rules/imports'
import { findMissingRequirements } from '@pulang/shared/rules/listing-lifecycle'
import { useNavigation } from '@react-navigation/native'
import Images from 'lucide-react-native/icons/images'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { joinFacts } from '@/lib/format'
import { Badge } from '../ui/Badge'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { EmptyState } from '../ui/EmptyState'
import { Row } from '../ui/Layout'
import { ScrollScreen } from '../ui/Screen'
import { Text } from '../ui/Text'
import { MyPetsButton } from './MyPetsButton'

/** What an import saved, and what its drafts still need. */
export function ImportSummary({ rows }: { readonly rows: readonly ImportRow[] }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const counts = IMPORT_ACTIONS.map((action) => {
    const count = rows.filter((row) => row.action === action).length
    return count > 0 && t(`imports.done.${action}`, { count })
  })
  const requirements = rows.flatMap(({ listing }) =>
    listing?.status === 'draft' ? findMissingRequirements(listing) : [],
  )
  const needsPhotos = requirements.includes('photo')

  const footer = (
    <>
      {needsPhotos && (
        <Button
          icon={Images}
          label={t('imports.photos.title')}
          onPress={() => navigation.navigate('ImportPhotos')}
        />
      )}
      <MyPetsButton variant={needsPhotos ? 'outline' : 'filled'} />
    </>
  )

  return (
    <ScrollScreen title={t('imports.title')} footer={footer}>
      <EmptyState illustration="pets" title={t('imports.done.title')} message={joinFacts(counts)} />
      {requirements.length > 0 && (
        <Card>
          <Text variant="strong">{t('imports.done.stillNeeded')}</Text>
          {[...new Set(requirements)].map((requirement) => {
            const count = requirements.filter((other) => other === requirement).length
            return (
              <Row key={requirement} accessible justify="space-between">
                <Text>{t(`imports.done.requirements.${requirement}`)}</Text>
                <Badge tone="warning" label={t('imports.petCount', { count })} />
              </Row>
            )
          })}
        </Card>
      )}
    </ScrollScreen>
  )
}
