import htm from 'htm'
import { h, type ComponentChildren } from 'preact'

export type Markup = ComponentChildren

/** A tagged template for markup. Every interpolated string is escaped when it is rendered. */
export const html = htm.bind(h)
