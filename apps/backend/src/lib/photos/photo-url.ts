import { buildPhotoPath } from '@pulang/shared/rules/photos'

export function addPhotoUrl<Row extends { key: string }>(
  publicUrl: string,
  row: Row,
): Row & { url: string } {
  return { ...row, url: `${publicUrl}${buildPhotoPath(row.key, 'full')}` }
}
