import { describe, expect } from 'vitest'
import { listExtremeValues, listInvalidValues } from '../../test/route-table/field-values'
import { listFields, listPageFields, setField } from '../../test/route-table/fields'
import { test } from '../../test/route-table/fixtures'
import { ROUTE_TABLE } from '../../test/route-table/route-table'
import { CALLER_NAMES, prepareCall, type CallerName, type Row } from '../../test/route-table/row'

const MALFORMED_BODIES = {
  truncated: '{"type":"ping","name":',
  'not an object': '"text"',
  NUL: '\0',
  'deeply nested': `${'['.repeat(15_000)}${']'.repeat(15_000)}`,
  oversized: JSON.stringify({ type: 'ping', padding: 'x'.repeat(300_000) }),
}

/** The first caller that the row admits, so that a refusal is caused by the input alone. */
function selectCallerName({ expectedStatuses }: Row): CallerName {
  return CALLER_NAMES.find((_name, index) => expectedStatuses[index] < 400) ?? 'owner'
}

function isClientError(status: number) {
  return status >= 400 && status < 500
}

describe.for(ROUTE_TABLE.map((row) => [row.name, row] as const))('%s', ([, row]) => {
  const callerName = selectCallerName(row)

  test('refuses an invalid value in any field', async ({ fixtures }) => {
    const { caller, request } = await prepareCall(fixtures, row, callerName)

    const fields = row.contract ? listFields(row.contract) : listPageFields(request)
    for (const field of fields) {
      const isJson =
        field.path[0] === 'body' && Boolean(row.contract) && !('upload' in row.contract)
      for (const [label, value] of Object.entries(listInvalidValues(field, isJson))) {
        const { status } = await row.sendRequest(caller, setField(request, field.path, value))
        expect.soft(status, `${field.path.join('.')}: ${label}`).toSatisfy(isClientError)
      }
    }
  })

  test('has no internal error for an extreme value in any field', async ({ fixtures }) => {
    for (const field of listFields(row.contract ?? {})) {
      for (const [label, value] of Object.entries(listExtremeValues(field))) {
        const { caller, request } = await prepareCall(fixtures, row, callerName)
        const { status } = await row.sendRequest(caller, setField(request, field.path, value))
        expect.soft(status, `${field.path.join('.')}: ${label}`).not.toBe(500)
      }
    }
  })
})

const ROWS_WITH_BODY = ROUTE_TABLE.filter(({ name, contract }) =>
  contract ? 'body' in contract || 'upload' in contract : name.startsWith('POST'),
)

test.for(ROWS_WITH_BODY.map((row) => [row.name, row] as const))(
  '%s refuses a malformed body',
  async ([, row], { fixtures }) => {
    const { caller, request } = await prepareCall(fixtures, row, selectCallerName(row))

    for (const [label, rawBody] of Object.entries(MALFORMED_BODIES)) {
      const { status } = await row.sendRequest(caller, { ...request, rawBody })
      expect.soft(status, label).toSatisfy(isClientError)
    }
  },
)
