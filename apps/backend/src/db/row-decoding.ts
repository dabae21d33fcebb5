import pg from 'pg'

/** Rewrites "2027-01-08 13:35:12.5+00" as ISO 8601. Sessions are in UTC, so no Date is needed. */
function formatIsoTimestamp(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3)
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`
}

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins
export const typeParsers = new pg.TypeOverrides()
typeParsers.setTypeParser(TIMESTAMPTZ, formatIsoTimestamp)
typeParsers.setTypeParser(DATE, (text) => text)
typeParsers.setTypeParser(INT8, Number)

const keysByColumnName = new Map<string, string>()

function toCamelCase(columnName: string): string {
  const cachedKey = keysByColumnName.get(columnName)
  if (cachedKey) return cachedKey
  const key = columnName.replace(/_([a-z0-9])/g, (_match, letter: string) => letter.toUpperCase())
  keysByColumnName.set(columnName, key)
  return key
}

export function buildRows<Row>({ fields, rows }: pg.QueryArrayResult<unknown[]>): Row[] {
  const keys = fields.map((field) => toCamelCase(field.name))
  // Copying a template keeps rows in V8's fast object layout; adding keys one by one does not.
  const emptyRow: Record<string, unknown> = Object.fromEntries(keys.map((key) => [key, null]))
  return rows.map((values) => {
    const row = { ...emptyRow }
    keys.forEach((key, index) => (row[key] = values[index]))
    return row as Row
  })
}
