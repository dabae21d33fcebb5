import { userInfo } from 'node:os'
import pg from 'pg'
import type { Logger } from 'pino'
import type { Sql } from 'sql-template-tag'

interface QueryOptions {
  /**
   * Prepares the statement once per connection. Use only where the best plan does not depend on
   * the parameter values: PostgreSQL switches prepared statements to a generic plan.
   */
  prepared?: boolean
}

const CONNECTION_TIMEOUT_MS = 10_000
const STATEMENT_TIMEOUT_MS = 30_000

// pg falls back to $USER, which containers and service managers often leave unset.
pg.defaults.user ??= userInfo().username

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins
const typeParsers = new pg.TypeOverrides()
typeParsers.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString())
typeParsers.setTypeParser(DATE, (text) => text)
typeParsers.setTypeParser(INT8, Number)

const statementNames = new Map<string, string>()

function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`
  statementNames.set(text, name)
  return name
}

function toCamelCase(columnName: string): string {
  return columnName.replace(/_([a-z0-9])/g, (_match, letter: string) => letter.toUpperCase())
}

/** Runs `sql` templates. Rows have camelCase keys, and timestamps are ISO strings. */
export class Queryable {
  constructor(private readonly connection: pg.Pool | pg.PoolClient) {}

  async queryRows<Row>(query: Sql, { prepared }: QueryOptions = {}): Promise<Row[]> {
    const { text, values } = query
    const name = prepared ? getStatementName(text) : undefined
    const result = await this.connection.query<unknown[]>({ name, text, values, rowMode: 'array' })
    const keys = result.fields.map((field) => toCamelCase(field.name))
    return result.rows.map((rowValues) => {
      const row: Record<string, unknown> = {}
      keys.forEach((key, index) => (row[key] = rowValues[index]))
      return row as Row
    })
  }

  async queryOptional<Row>(query: Sql, options?: QueryOptions): Promise<Row | undefined> {
    const [row] = await this.queryRows<Row>(query, options)
    return row
  }

  async queryOne<Row>(query: Sql, options?: QueryOptions): Promise<Row> {
    const row = await this.queryOptional<Row>(query, options)
    if (!row) throw new Error(`Expected one row, received none: ${query.text}`)
    return row
  }

  /** Returns the number of affected rows. */
  async execute({ text, values }: Sql): Promise<number> {
    const result = await this.connection.query(text, values)
    return result.rowCount ?? 0
  }
}

export class Transaction extends Queryable {
  readonly commitCallbacks: (() => void)[] = []

  /** Defers an effect outside the database, such as a live event, until the commit succeeds. */
  runAfterCommit(callback: () => void): void {
    this.commitCallbacks.push(callback)
  }
}

/** Returns a pool whose dropped connections are logged instead of ending the process. */
export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, ...config })
  const logError = (error: Error): void => logger.warn({ error }, 'database connection lost')
  pool.on('error', logError)
  pool.on('connect', (client) => client.on('error', logError))
  return pool
}

export class Database extends Queryable {
  private readonly pool: pg.Pool

  constructor(databaseUrl: string, poolSize: number, logger: Logger) {
    const pool = createPool(
      {
        connectionString: databaseUrl,
        max: poolSize,
        types: typeParsers,
        statement_timeout: STATEMENT_TIMEOUT_MS,
        // JIT compilation takes longer than any of this application's queries.
        options: '-c TimeZone=UTC -c jit=off',
      },
      logger,
    )
    super(pool)
    this.pool = pool
  }

  /** Inside `work`, query only through `transaction`: a second connection can deadlock the pool. */
  async runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const client = await this.pool.connect()
    const transaction = new Transaction(client)
    let isConnectionBroken = false
    try {
      await client.query('BEGIN')
      const result = await work(transaction)
      await client.query('COMMIT')
      transaction.commitCallbacks.forEach((callback) => callback())
      return result
    } catch (error) {
      await client.query('ROLLBACK').catch(() => (isConnectionBroken = true))
      throw error
    } finally {
      client.release(isConnectionBroken)
    }
  }

  async assertReachable(): Promise<void> {
    await this.pool.query('SELECT 1')
  }

  close(): Promise<void> {
    return this.pool.end()
  }
}
