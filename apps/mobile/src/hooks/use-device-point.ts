import type { Point } from '@pulang/shared/geo/distance'
import { useEffect, useState } from 'react'
import { readDevicePoint } from '@/services/device-location'

/** A GPS fix to offer as a form's default. It is null until one arrives, and if none does. */
export function useDevicePoint(isNeeded: boolean): Point | null {
  const [point, setPoint] = useState<Point | null>(null)
  useEffect(() => {
    if (isNeeded) void readDevicePoint().then((fix) => typeof fix !== 'string' && setPoint(fix))
  }, [isNeeded])
  return point
}
