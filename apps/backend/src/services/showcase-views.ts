import type { Showcase } from '@pulang/shared/contracts/showcases'
import type { ShowcaseRow } from '../db/showcases'
import { buildShowcasePath } from '../lib/app-paths'
import { buildShareUrl } from '../lib/links'
import { addPhotoUrl } from '../lib/photos/photo-url'
import type { Context } from './context'

export function toShowcase(row: ShowcaseRow, { settings }: Context): Showcase {
  return {
    ...row,
    photos: row.photos.map((photo) => addPhotoUrl(settings.PUBLIC_URL, photo)),
    shareUrl: buildShareUrl(settings.PUBLIC_URL, buildShowcasePath(row.id)),
  }
}
