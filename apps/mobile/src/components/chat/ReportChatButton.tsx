export function ReportChatButton(_props: {
  readonly reportId: string
  readonly label: string
  readonly suggestedText: string
}): null {
  return null
}
