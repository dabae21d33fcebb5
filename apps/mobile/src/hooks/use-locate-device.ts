import { useMutation } from '@tanstack/react-query'
import { locateDevice, type LocationProblem } from '@/services/device-location'
import type { UserLocation } from '@/store/preferences-store'

interface DeviceLocator {
  startLocating: () => void
  isLocating: boolean
  problem: LocationProblem | undefined
}

export function useLocateDevice(
  onLocated: (location: UserLocation) => void,
  onProblem?: () => void,
): DeviceLocator {
  const { mutate, isPending, data } = useMutation({ mutationFn: locateDevice })
  return {
    // Callbacks given to `mutate` are dropped on unmount, so a late fix cannot undo a manual choice.
    startLocating: () =>
      mutate(undefined, {
        onSuccess: (result) => (typeof result === 'string' ? onProblem?.() : onLocated(result)),
      }),
    isLocating: isPending,
    problem: typeof data === 'string' ? data : undefined,
  }
}
