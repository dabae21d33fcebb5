export function NearestVetButton(): null {
  return null
}
