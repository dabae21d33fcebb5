import type { JSX } from 'react'
import { OpenChatButton } from './OpenChatButton'

interface ReportChatButtonProps {
  readonly reportId: string
  readonly label: string
  readonly suggestedText: string
}

export function ReportChatButton({ reportId, ...props }: ReportChatButtonProps): JSX.Element {
  return <OpenChatButton subjectType="report" id={reportId} {...props} />
}
