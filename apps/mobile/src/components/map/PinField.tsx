import { computeDistanceKm, type Point } from '@pulang/shared/geo/distance'
import { useMutation } from '@tanstack/react-query'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import Search from 'lucide-react-native/icons/search'
import { useState, type JSX } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useLocality } from '@/hooks/api/use-platform'
import { formatLocality } from '@/lib/format'
import { getErrorCode, translateError } from '@/lib/request-error'
import { readDevicePoint } from '@/services/device-location'
import { useUserLocation } from '@/store/preferences-store'
import { spacing } from '@/theme/tokens'
import { Field, type FieldProps } from '../form/Field'
import { LocationProblemNotice } from '../location/LocationProblemNotice'
import { LocationSheet } from '../location/LocationSheet'
import { Badge } from '../ui/Badge'
import { Chip } from '../ui/Chip'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Layout'
import { Text } from '../ui/Text'
import { PinMap } from './PinMap'

const FRAMED_RADIUS_KM = 1

interface PinFieldProps extends FieldProps {
  readonly value: Point | null
  /** Draws this radius around the pin. */
  readonly radiusKm?: number
  /** Where the map starts while there is no pin. Defaults to the user's location. */
  readonly initialCenter?: Point
  readonly onChange: (point: Point) => void
}

/** Picks a point by a tap on the map, by GPS or by town. The last two need no map. */
export function PinField({
  value,
  radiusKm,
  initialCenter,
  onChange,
  ...fieldProps
}: PinFieldProps): JSX.Element {
  const { t } = useTranslation()
  const userLocation = useUserLocation()
  const gps = useMutation({ mutationFn: readDevicePoint })
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const [lastTap, setLastTap] = useState<{ point: Point; center: Point }>()

  const { lat, lng } = value ?? initialCenter ?? userLocation
  const point = { lat, lng }
  // A tap moves the pin but not the map, so the user keeps the zoom that they chose.
  const center = lastTap && computeDistanceKm(lastTap.point, point) === 0 ? lastTap.center : point
  const locality = useLocality(point, { enabled: value !== null })
  const isAbroad = getErrorCode(locality.error) === 'OUTSIDE_MALAYSIA'
  const pinLabel = locality.data
    ? t('reports.map.near', { place: formatLocality(locality.data) })
    : `${lat.toFixed(4)}, ${lng.toFixed(4)}`

  // Resetting drops the callback of a pending fix, so that it cannot undo a manual choice.
  function selectPoint({ lat, lng }: Point): void {
    gps.reset()
    onChange({ lat, lng })
  }

  function handleTap(tappedPoint: Point): void {
    if (radiusKm === undefined) setLastTap({ point: tappedPoint, center })
    selectPoint(tappedPoint)
  }

  function requestFix(): void {
    gps.mutate(undefined, { onSuccess: (fix) => typeof fix !== 'string' && selectPoint(fix) })
  }

  return (
    <Field {...fieldProps} error={isAbroad ? translateError(locality.error) : fieldProps.error}>
      <PinMap
        center={center}
        radiusKm={radiusKm ?? FRAMED_RADIUS_KM}
        showsRadius={radiusKm !== undefined}
        pins={value ? [{ ...point, id: 'pin', label: pinLabel, icon: MapPin, tone: 'action' }] : []}
        onPressPoint={handleTap}
      >
        <Badge label={t('reports.map.tapHint')} style={styles.hint} />
      </PinMap>
      {value && (
        <Row gap="xs" style={styles.locality}>
          <Icon source={MapPin} tone="secondary" size={16} />
          <Text variant="small" aria-live="polite">
            {pinLabel}
          </Text>
        </Row>
      )}
      <Row wrap style={styles.chips}>
        <Chip
          icon={LocateFixed}
          label={t(gps.isPending ? 'reports.map.locating' : 'common.location.useGps')}
          disabled={gps.isPending}
          onPress={requestFix}
        />
        <Chip
          icon={Search}
          label={t('reports.map.chooseTown')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      {typeof gps.data === 'string' && <LocationProblemNotice problem={gps.data} />}
      <LocationSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onSelect={selectPoint}
      />
    </Field>
  )
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    maxWidth: '75%',
    pointerEvents: 'none',
  },
  locality: { marginTop: spacing.xs },
  chips: { rowGap: 0 },
})
