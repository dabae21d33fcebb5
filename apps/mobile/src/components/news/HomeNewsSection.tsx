export function HomeNewsSection(): null {
  return null
}
