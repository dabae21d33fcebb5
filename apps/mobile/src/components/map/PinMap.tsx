import { onlineManager } from '@tanstack/react-query'
import { lazy, Suspense, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { useGateways } from '@/gateways/gateways'
import { useIsOnline } from '@/hooks/use-is-online'
import { useColors } from '@/theme/theme'
import { radii } from '@/theme/tokens'
import type { MapContent } from './ClusteredMap'
import type { MapSize } from './map-geometry'

const ClusteredMap = lazy(async () => ({ default: (await import('./ClusteredMap')).ClusteredMap }))

interface PinMapProps extends MapContent, PropsWithChildren {
  /** Replaces the map and its children when no map is configured, or when it fails to load. */
  readonly fallback?: ReactNode
  /** Takes all of its parent. By default the map is a rounded block for a scrolling screen. */
  readonly fill?: boolean
}

/** The app's one map: clustered pins and an optional radius. Children are drawn over it. */
export function PinMap({ fallback = null, fill, children, ...content }: PinMapProps): ReactNode {
  const { map: gateway } = useGateways()
  const backgroundColor = useColors().skeleton
  const isOnline = useIsOnline()
  const [size, setSize] = useState<MapSize>()
  const [hasLoadError, setHasLoadError] = useState(false)
  useEffect(() => onlineManager.subscribe(() => setHasLoadError(false)), [])
  const frameStyle: StyleProp<ViewStyle> = [fill ? styles.fill : styles.block, { backgroundColor }]

  function measureFrame({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // On the web, a screen behind another has no size.
    if (layout.width > 0) setSize(layout)
  }

  if (!gateway || hasLoadError) return fallback
  return (
    // Catches a failed download of the map's code.
    <ErrorBoundary fallback={fallback} resetKeys={[isOnline]}>
      <View testID="map" onLayout={measureFrame} style={frameStyle}>
        <Suspense>
          {size && (
            <ClusteredMap
              gateway={gateway}
              size={size}
              onLoadError={() => setHasLoadError(true)}
              {...content}
            />
          )}
        </Suspense>
        {children}
      </View>
    </ErrorBoundary>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  block: { height: 220, borderRadius: radii.card, overflow: 'hidden' },
})
