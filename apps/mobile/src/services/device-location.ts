import { geoApi } from '@pulang/shared/contracts/geo'
import { computeDistanceKm, type Point } from '@pulang/shared/geo/distance'
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location'
import pTimeout from 'p-timeout'
import { getErrorCode } from '@/lib/request-error'
import { setUserLocation, usePreferencesStore, type UserLocation } from '@/store/preferences-store'
import { callApi } from './api-client'

const FIX_TIMEOUT_MS = 15_000
const RECENT_FIX = { maxAge: 60_000, requiredAccuracy: 200 }
// Smaller moves keep the stored point, so that cached "nearby" lists keep their query keys.
const MIN_MOVE_KM = 0.25

export type LocationProblem = 'denied' | 'unavailable' | 'abroad'

/** With `mayShowUserSettingsDialog`, Android offers to turn location on. Rejects without a fix. */
async function readFix(options: { mayShowUserSettingsDialog: boolean }): Promise<Point> {
  const requestFix = (): Promise<LocationObject> =>
    pTimeout(getCurrentPositionAsync({ accuracy: Accuracy.Balanced, ...options }), {
      milliseconds: FIX_TIMEOUT_MS,
    })
  const { coords } = (await getLastKnownPositionAsync(RECENT_FIX)) ?? (await requestFix())
  return { lat: coords.latitude, lng: coords.longitude }
}

async function fetchLocation(point: Point): Promise<UserLocation> {
  const locality = await callApi(geoApi.locatePoint, { query: point })
  return { ...point, ...locality, source: 'gps' }
}

/** Asks for permission and returns a GPS fix. It needs no network. */
export async function readDevicePoint(): Promise<Point | Exclude<LocationProblem, 'abroad'>> {
  try {
    // On Android even a redundant request pauses the app, which would trigger another refresh.
    const isGranted =
      (await getForegroundPermissionsAsync()).granted ||
      (await requestForegroundPermissionsAsync()).granted
    return isGranted ? await readFix({ mayShowUserSettingsDialog: true }) : 'denied'
  } catch {
    return 'unavailable'
  }
}

export async function locateDevice(): Promise<UserLocation | LocationProblem> {
  const point = await readDevicePoint()
  if (typeof point === 'string') return point
  try {
    return await fetchLocation(point)
  } catch (error) {
    return getErrorCode(error) === 'OUTSIDE_MALAYSIA' ? 'abroad' : 'unavailable'
  }
}

/** Follows a user who chose GPS, without prompting. A failure keeps the stored location. */
export async function refreshUserLocation(): Promise<void> {
  if (usePreferencesStore.getState().location.source !== 'gps') return
  if (!(await getForegroundPermissionsAsync()).granted) return
  // This runs on each return to the foreground, so declining a dialog would open it again.
  const location = await readFix({ mayShowUserSettingsDialog: false })
    .then(fetchLocation)
    .catch(() => null)
  const storedLocation = usePreferencesStore.getState().location
  if (!location || storedLocation.source !== 'gps') return
  if (computeDistanceKm(location, storedLocation) >= MIN_MOVE_KM) setUserLocation(location)
}
