import type { ReportKind } from '@pulang/shared/rules/reports'

/** `pdf` is the A4 poster, and `jpg` is the picture card. */
export type PosterFormat = 'pdf' | 'jpg'

/** The input of the poster worker, with every text already translated. */
export interface PosterContent {
  format: PosterFormat
  kind: ReportKind
  headline: string
  name: string
  facts: string
  place: string
  time: string
  description: string
  callToAction: string
  url: string
  photo: Uint8Array
}
