export function FlagButton(_props: {
  readonly targetType: 'listing' | 'report'
  readonly targetId: string
}): null {
  return null
}
