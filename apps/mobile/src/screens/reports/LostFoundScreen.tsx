export function LostFoundScreen(): null {
  return null
}
