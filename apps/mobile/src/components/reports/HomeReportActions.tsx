export function HomeReportActions(): null {
  return null
}
