import { useEffect, useState } from 'react'

const TYPING_DELAY_MS = 300

/** Returns `value` once it has stayed the same for `delayMs`. */
export function useDebouncedValue<Value>(
  value: Value,
  delayMs = TYPING_DELAY_MS,
  initialValue = value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue)
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs)
    return () => clearTimeout(timer)
  }, [value, delayMs])
  return debouncedValue
}
