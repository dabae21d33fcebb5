import { getMinuteOfWeek } from '@pulang/shared/rules/weekly-schedule'
import { useSyncExternalStore } from 'react'

const POLL_INTERVAL_MS = 20_000

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS)
  return () => clearInterval(timer)
}

/** The current time in Malaysia, whatever the device's time zone. */
export function useMinuteOfWeek(): number {
  return useSyncExternalStore(subscribeToClock, () => getMinuteOfWeek(new Date()))
}
