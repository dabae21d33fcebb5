import type { Photo } from '@pulang/shared/contracts/photos'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useRef, useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { radii, spacing } from '@/theme/tokens'
import { Badge } from '../ui/Badge'
import { IconButton } from '../ui/IconButton'
import { useScreenLayout } from '../ui/screen-layout'
import { PhotoImage } from './PhotoImage'

const MIN_ASPECT_RATIO = 3 / 4
const MAX_ASPECT_RATIO = 3 / 2
const MAX_HEIGHT = 510

/** Shows each photo whole, in a frame shaped like the first. */
export function PhotoCarousel({ photos }: { readonly photos: readonly Photo[] }): JSX.Element {
  const { t } = useTranslation()
  const { contentWidth: width } = useScreenLayout()
  const isMotionReduced = useReducedMotion()
  const scrollRef = useRef<ScrollView>(null)
  const [activeIndex, setActiveIndex] = useState(0)
  const [cover] = photos
  const coverRatio = cover ? cover.width / cover.height : MAX_ASPECT_RATIO
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, coverRatio))
  const pageSize = { width, height: Math.min(MAX_HEIGHT, width / aspectRatio) }

  function scrollToIndex(index: number): void {
    scrollRef.current?.scrollTo({ x: index * width, animated: !isMotionReduced })
  }

  if (!cover) return <PhotoImage photo={null} style={[styles.frame, pageSize]} />
  return (
    <View style={[styles.frame, pageSize]}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <PhotoImage
            key={photo.id}
            // Photos beyond the next one are not downloaded until the user moves towards them.
            photo={index <= activeIndex + 1 ? photo : null}
            size="large"
            contentFit="contain"
            label={t('common.photoPosition', { position: index + 1, total: photos.length })}
            style={pageSize}
          />
        ))}
      </ScrollView>
      {activeIndex > 0 && (
        <IconButton
          contained
          icon={ChevronLeft}
          label={t('common.previousPhoto')}
          onPress={() => scrollToIndex(activeIndex - 1)}
          style={styles.previous}
        />
      )}
      {activeIndex < photos.length - 1 && (
        <IconButton
          contained
          icon={ChevronRight}
          label={t('common.nextPhoto')}
          onPress={() => scrollToIndex(activeIndex + 1)}
          style={styles.next}
        />
      )}
      {photos.length > 1 && (
        <Badge label={`${activeIndex + 1} / ${photos.length}`} style={styles.position} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center', borderRadius: radii.card, overflow: 'hidden' },
  previous: { position: 'absolute', left: spacing.xs },
  next: { position: 'absolute', right: spacing.xs },
  position: { position: 'absolute', right: spacing.md, bottom: spacing.md },
})
