import { useState, type JSX, type PropsWithChildren, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { showToast } from '@/store/overlay-store'
import { maxWidths } from '@/theme/tokens'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Column, Row } from '../ui/Layout'
import { buildOptions } from '../ui/option'
import { ScrollScreen } from '../ui/Screen'
import { useScreenLayout } from '../ui/screen-layout'
import { SegmentedControl } from '../ui/SegmentedControl'
import { Text } from '../ui/Text'

const MIN_SPLIT_WIDTH = 800
const PANES = ['write', 'preview'] as const
type Pane = (typeof PANES)[number]

interface PanesProps extends PropsWithChildren {
  readonly preview: ReactNode
  readonly pane: Pane
  readonly onPaneChange: (pane: Pane) => void
}

function Panes({ preview, pane, onPaneChange, children }: PanesProps): JSX.Element {
  const { t } = useTranslation()
  const isSplit = useScreenLayout().contentWidth >= MIN_SPLIT_WIDTH
  if (isSplit) {
    return (
      <Row gap="xl" align="flex-start">
        <Column gap="lg" fill>
          {children}
        </Column>
        <Column gap="xs" fill>
          <Text variant="label">{t('learn.manage.preview')}</Text>
          <Card>{preview}</Card>
        </Column>
      </Row>
    )
  }
  return (
    <>
      <SegmentedControl
        label={t('learn.manage.view')}
        options={buildOptions(PANES, (name) => t(`learn.manage.${name}`))}
        value={pane}
        onChange={onPaneChange}
      />
      {pane === 'write' ? children : preview}
    </>
  )
}

interface EditorScreenProps extends PropsWithChildren {
  readonly title: string
  readonly preview: ReactNode
  readonly isSaving: boolean
  /** Calls `onInvalid` instead of saving if a field has an error. */
  readonly onSave: (onInvalid: () => void) => void
}

/** A form with a preview: side by side on a wide window, and behind a switch on a phone. */
export function EditorScreen({
  title,
  isSaving,
  onSave,
  ...paneProps
}: EditorScreenProps): JSX.Element {
  const { t } = useTranslation()
  const [pane, setPane] = useState<Pane>('write')

  function revealErrors(): void {
    setPane('write')
    showToast(t('learn.manage.incomplete'))
  }

  const saveButton = (
    <Button
      label={t('common.save')}
      loading={isSaving}
      onPress={() => onSave(revealErrors)}
      style={styles.save}
    />
  )
  return (
    <ScrollScreen width="wide" title={title} footer={saveButton}>
      <Panes pane={pane} onPaneChange={setPane} {...paneProps} />
    </ScrollScreen>
  )
}

const styles = StyleSheet.create({
  save: { width: '100%', maxWidth: maxWidths.narrow, alignSelf: 'center' },
})
