import { useNavigation } from '@react-navigation/native'
import Gauge from 'lucide-react-native/icons/gauge'
import type { JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { useCutenessHistory } from '@/hooks/api/use-assistant'
import { PhotoThumbnail } from '../assistant/PhotoThumbnail'
import { Button } from '../ui/Button'
import { Carousel } from '../ui/Carousel'
import { Section } from '../ui/Section'
import { Text } from '../ui/Text'

const MAX_THUMBNAIL_COUNT = 10

export function ShowcaseCuteness({ petId }: { readonly petId: string }): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const results = useCutenessHistory(petId).data ?? []
  return (
    <Section title={t('showcase.cutenessHistory')}>
      {results.length === 0 ? (
        <Text tone="secondary">{t('assistant.cuteness.introBody')}</Text>
      ) : (
        <Carousel gap="xs">
          {results.slice(0, MAX_THUMBNAIL_COUNT).map(({ id, photo, score }) => (
            <PhotoThumbnail
              key={id}
              photo={photo}
              label={t('assistant.cuteness.gauge', { score })}
              width={112}
              score={score}
              onPress={() => navigation.navigate('CutenessMeter', { petId, photoId: id })}
            />
          ))}
        </Carousel>
      )}
      <Button
        variant="tonal"
        icon={Gauge}
        label={t('assistant.cuteness.title')}
        onPress={() => navigation.navigate('CutenessMeter', { petId })}
      />
    </Section>
  )
}
