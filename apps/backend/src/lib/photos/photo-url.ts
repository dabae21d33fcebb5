import { buildPhotoPath } from '@pulang/shared/rules/photos'

export function addPhotoUrl<Row extends { key: string }>(
  publicUrl: string,
  row: Row,
): Row & { url: string } {
  // Runs for each row of a list, and V8 is slow to add a key after a spread.
  return Object.assign({}, row, { url: `${publicUrl}${buildPhotoPath(row.key, 'full')}` })
}
