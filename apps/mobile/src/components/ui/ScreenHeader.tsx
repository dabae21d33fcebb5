import { useNavigation } from '@react-navigation/native'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { useLayoutEffect, type JSX, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, StyleSheet } from 'react-native'
import { MAX_COMPACT_FONT_SCALE, spacing } from '@/theme/tokens'
import { IconButton } from './IconButton'
import { Row } from './Layout'
import { useScreenLayout } from './screen-layout'
import { Text } from './Text'

export interface ScreenHeaderProps {
  readonly title: string
  /** The first screen of a tab: a larger title and no back button. */
  readonly isRoot?: boolean
  /** Drawn before the title. */
  readonly leading?: ReactNode
  /** Icon buttons. */
  readonly actions?: ReactNode
}

export function ScreenHeader({ title, isRoot, leading, actions }: ScreenHeaderProps): JSX.Element {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { gutter } = useScreenLayout()
  // Names the screen in the browser tab and in the system's history menu.
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title])

  return (
    <Row gap="none" style={[styles.header, { paddingHorizontal: gutter - spacing.md }]}>
      {!isRoot && (
        <IconButton
          icon={Platform.OS === 'ios' ? ChevronLeft : ArrowLeft}
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      <Row fill style={isRoot ? styles.rootTitle : styles.title}>
        {leading}
        <Text
          variant={isRoot ? 'headline' : 'title'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </Text>
      </Row>
      {actions}
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingVertical: spacing.xs },
  title: { paddingHorizontal: spacing.xs },
  rootTitle: { paddingLeft: spacing.md },
})
