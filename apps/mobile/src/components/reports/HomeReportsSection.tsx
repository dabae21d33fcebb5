export function HomeReportsSection(): null {
  return null
}
