import { drawPoster } from '../lib/posters/draw-poster'
import type { PosterContent } from '../lib/posters/poster-content'
import { createCardSurface, createPdfSurface } from '../lib/posters/surfaces'

export default async function renderPoster(content: PosterContent): Promise<Uint8Array> {
  const surface =
    content.format === 'pdf' ? createPdfSurface(content.headline) : createCardSurface()
  await drawPoster(surface, content)
  return surface.encodeFile()
}
