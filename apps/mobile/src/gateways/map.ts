import type { Point } from '@pulang/shared/geo/distance'
import type { Feature, Polygon } from 'geojson'
import type { ComponentType, ReactElement } from 'react'

/** At zoom 0 the whole world is this many points wide; each level doubles it. */
export const WORLD_SIZE = 512

export interface MapCamera extends Point {
  zoom: number
}

/** A view centred on a point. */
export interface MapMarker extends Point {
  id: string
  content: ReactElement
}

export interface MapCanvasProps {
  /** The map moves here whenever this is a new object; in between, the user moves it freely. */
  readonly camera: MapCamera
  readonly markers: readonly MapMarker[]
  /** Tinted and outlined. */
  readonly area?: Feature<Polygon>
  /** Called when a movement ends. */
  readonly onCameraChange: (camera: MapCamera) => void
  /** Called for a tap outside every marker. */
  readonly onPress: (point: Point) => void
  readonly onLoadError: () => void
}

/** Draws a base map. Pins, clusters and controls are the app's own; see `PinMap`. */
export interface MapGateway {
  /** May be a `lazy` component. */
  readonly Canvas: ComponentType<MapCanvasProps>
}
