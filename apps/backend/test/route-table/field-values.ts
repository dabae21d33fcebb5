import { randomUUID } from 'node:crypto'
import { isFreeText, type Field } from './fields'

/** Values by the label that a failure shows. */
type LabelledValues = Record<string, unknown>

const DEEPLY_NESTED = JSON.parse(`${'[{"a":'.repeat(300)}0${'}]'.repeat(300)}`)
const LONG_FRACTION_TIME = `2026-01-01T00:00:00.${'1'.repeat(200)}Z`

function encodeCursor(value: unknown) {
  return Buffer.from(JSON.stringify(value)).toString('base64url')
}

const INVALID_CURSORS = {
  'not base64': '%%%',
  'wrong shape': encodeCursor({ id: 1 }),
  'integer overflow': encodeCursor(2 ** 31),
  'NUL sort key': encodeCursor(['\0', randomUUID()]),
  'invalid id': encodeCursor(['2026-01-01T00:00:00.000Z', 'x']),
}

const EXTREME_CURSORS = {
  'year 0': encodeCursor(['0000-01-01T00:00:00.000Z', randomUUID()]),
  'long fraction': encodeCursor([LONG_FRACTION_TIME, randomUUID()]),
  'largest distance': encodeCursor([Number.MAX_VALUE, randomUUID()]),
}

function isNumber({ schema }: Field) {
  return schema.type === 'number' || schema.type === 'integer'
}

function listOutOfRangeValues(field: Field): LabelledValues {
  const { format, type, enum: options, maxLength = 5000 } = field.schema
  if (field.path.at(-1) === 'cursor') return INVALID_CURSORS
  if (isNumber(field)) return { 'integer overflow': 2 ** 31, 'lowest double': -Number.MAX_VALUE }
  if (format === 'date' || format === 'date-time') {
    const time = format === 'date' ? '' : 'T00:00:00Z'
    return {
      'year 0': `0000-01-01${time}`,
      'year 9999': `9999-12-31${time}`,
      '30 February': `2026-02-30${time}`,
    }
  }
  return type === 'string' && !format && !options ? { 'too long': 'x'.repeat(maxLength + 1) } : {}
}

/** Values that the field must refuse. Outside JSON, every value is sent as text. */
export function listInvalidValues(field: Field, isJson: boolean): LabelledValues {
  return {
    NUL: 'abc\0'.padEnd(field.schema.minLength ?? 0, 'x'),
    ...(isJson ? { 'deeply nested': DEEPLY_NESTED } : {}),
    ...(isJson && isFreeText(field) ? { 'unpaired surrogate': 'abc\ud800' } : {}),
    ...(field.path[0] === 'query' ? { repeated: ['1', '2'] } : {}),
    ...listOutOfRangeValues(field),
  }
}

/** Values at the limits of the contract, which reach the service and may be accepted or refused. */
export function listExtremeValues(field: Field): LabelledValues {
  const { type, format, minimum, maximum, minLength, maxLength } = field.schema
  if (field.path.at(-1) === 'cursor') return EXTREME_CURSORS
  if (isNumber(field)) return { minimum, maximum }
  if (format === 'uuid') return { 'unknown id': randomUUID() }
  if (format === 'date-time') {
    return { 'largest offset': '1900-01-02T00:00:00+23:59', 'long fraction': LONG_FRACTION_TIME }
  }
  if (isFreeText(field)) {
    return {
      'only punctuation': `\\'"%_&|!:*(<{$1`.padEnd(minLength, ')'),
      // Unicode normalisation expands this character to 18.
      'longest expansion': '\ufdfa'.repeat(maxLength),
    }
  }
  return type === 'array' ? { empty: [] } : {}
}
