import { destination, pino, type DestinationStream, type Logger } from 'pino'

const CONTACT_ADDRESS_PATTERN = /[\w.+'-]{1,64}@[\w-]{1,63}\.[\w.-]+|\+?601\d{8,9}/g

// Keeps only the stack and code: pg errors carry row values, and gateway errors quote recipients.
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error }
  return {
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(CONTACT_ADDRESS_PATTERN, '[redacted]'),
  }
}

/** Log a failure as `logger.error({ error }, 'message')`. */
export function createLogger(
  level: string,
  stream: DestinationStream = destination({ sync: false }),
): Logger {
  return pino({ level, serializers: { error: serializeError } }, stream)
}
