import { z } from 'zod'
import type { TableRequest, Transport } from './row'

type JsonSchema = z.core.JSONSchema.JSONSchema
type FieldPath = (string | number)[]

export interface Field {
  /** For example `['body', 'items', 0, 'qty']`. */
  path: FieldPath
  schema: JsonSchema
}

const REQUEST_PARTS = ['params', 'query', 'body'] as const

function listNestedFields(schema: JsonSchema, path: FieldPath): Field[] {
  if (schema.anyOf) {
    return schema.anyOf
      .filter(({ type }) => type !== 'null')
      .flatMap((option) => listNestedFields(option, path))
  }
  const children = schema.items ? [[0, schema.items]] : Object.entries(schema.properties ?? {})
  return [
    { path, schema },
    ...children.flatMap(([key, child]) => listNestedFields(child, [...path, key])),
  ]
}

/** Lists every field of the contract, including nested and optional ones. */
export function listFields(contract: Transport['contract']): Field[] {
  return REQUEST_PARTS.filter((part) => contract[part]).flatMap((part) =>
    listNestedFields(z.toJSONSchema(contract[part], { io: 'input' }), [part]).slice(1),
  )
}

/** Lists the fields of a page's request, except `locale`, for which an unknown value gives English. */
export function listPageFields(request: TableRequest): Field[] {
  return REQUEST_PARTS.flatMap((part) =>
    Object.keys(request[part] ?? {})
      .filter((name) => name !== 'locale')
      .map((name): Field => ({ path: [part, name], schema: { type: 'string' } })),
  )
}

/** Whether the field accepts any characters, as those declared with `createTextSchema` do. */
export function isFreeText({ schema }: Field) {
  return schema.type === 'string' && schema.minLength !== undefined
}

/** Returns a copy of `container` that has `value` at `path`. */
export function setField<Container>(container: Container, path: FieldPath, value: unknown) {
  if (path.length === 0) return value as Container
  const [key, ...remainingPath] = path
  const child = setField(container?.[key], remainingPath, value)
  return (typeof key === 'number' ? [child] : { ...container, [key]: child }) as Container
}
