import Eye from 'lucide-react-native/icons/eye'
import { useState, type JSX, type PropsWithChildren, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Card } from '../ui/Card'
import { DetailLayout } from '../ui/DetailLayout'
import { Column } from '../ui/Layout'
import { ScrollScreen } from '../ui/Screen'
import { useScreenLayout } from '../ui/screen-layout'
import { Sheet } from '../ui/Sheet'
import { Text } from '../ui/Text'

const MIN_SPLIT_WIDTH = 800

interface PreviewProps extends PropsWithChildren {
  readonly preview: ReactNode
}

function useIsSplit(): boolean {
  return useScreenLayout().contentWidth >= MIN_SPLIT_WIDTH
}

function EditorContent({ preview, children }: PreviewProps): ReactNode {
  const { t } = useTranslation()
  if (!useIsSplit()) return children
  return (
    <DetailLayout leading={children}>
      <Column gap="xs">
        <Text variant="label">{t('learn.manage.preview')}</Text>
        <Card>{preview}</Card>
      </Column>
    </DetailLayout>
  )
}

function EditorFooter({ preview, children }: PreviewProps): ReactNode {
  const { t } = useTranslation()
  const [isPreviewOpen, setIsPreviewOpen] = useState(false)
  const label = t('learn.manage.preview')
  if (useIsSplit()) return children
  return (
    <>
      <ButtonRow>
        <Button variant="outline" icon={Eye} label={label} onPress={() => setIsPreviewOpen(true)} />
        {children}
      </ButtonRow>
      <Sheet tall visible={isPreviewOpen} title={label} onClose={() => setIsPreviewOpen(false)}>
        {preview}
      </Sheet>
    </>
  )
}

interface EditorScreenProps extends PreviewProps {
  readonly title: string
  readonly isSaving: boolean
  readonly onSave: () => void
}

/** A form with a preview: beside it on a wide window, and in a sheet on a phone. */
export function EditorScreen({
  title,
  preview,
  isSaving,
  onSave,
  children,
}: EditorScreenProps): JSX.Element {
  const { t } = useTranslation()
  const footer = (
    <EditorFooter preview={preview}>
      <Button label={t('common.save')} loading={isSaving} onPress={onSave} />
    </EditorFooter>
  )
  return (
    <ScrollScreen width="wide" title={title} footer={footer}>
      <EditorContent preview={preview}>{children}</EditorContent>
    </ScrollScreen>
  )
}
