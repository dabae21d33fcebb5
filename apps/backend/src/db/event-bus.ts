import { randomUUID } from 'node:crypto'
import { EventEmitter } from 'node:events'
import { setTimeout as waitForTimeout } from 'node:timers/promises'
import type { ServerEvent } from '@pulang/shared/contracts/socket'
import pLimit from 'p-limit'
import type pg from 'pg'
import type { Logger } from 'pino'
import { createClient } from './database'

interface BusEvents {
  /** An event for every socket of a user. */
  userEvent: [userId: string, event: ServerEvent]
  /** A user's sessions, role or account state changed; cached authentication is stale. */
  sessionsChanged: [userId: string]
  /** A process restored its connection, or died; events to it, or from it, may have been missed. */
  reconnected: []
}

type BusMessage = { [Name in keyof BusEvents]: [Name, ...BusEvents[Name]] }[keyof BusEvents]

const CHANNEL = 'pulang_events'
const MAX_CHUNK_LENGTH = 7900 // NOTIFY payloads end at 8,000 bytes.
// Each NOTIFY wakes every listening connection, so under load events wait to share one.
const BATCH_INTERVAL_MS = 8
const RECONNECT_DELAY_MS = 500
const PEER_CHECK_INTERVAL_MS = 2000
// Tells the other processes that this one has sent all of its events.
const CLOSE_PAYLOAD = 'close'

/**
 * Broadcasts events to every server process through LISTEN/NOTIFY. Delivery is at most once.
 * Events are sent in batches outside the callers' transactions, as NOTIFY serialises commits.
 */
export class EventBus extends EventEmitter<BusEvents> {
  private readonly processId = randomUUID()
  // pg deprecates overlapping queries on one client.
  private readonly runSerially = pLimit(1)
  private client: pg.Client | undefined
  private pendingMessages: BusMessage[] = []
  private receivedChunks: string[] = []
  private activeFlush: Promise<void> | undefined
  private reconnectTimer: NodeJS.Timeout | undefined
  private peerCheckTimer: NodeJS.Timeout | undefined
  /** The PostgreSQL backend pids of the other processes that have sent events. */
  private readonly peerPids = new Set<number>()
  private isClosed = false

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {
    super()
  }

  get isConnected(): boolean {
    return this.client !== undefined
  }

  async connect(): Promise<void> {
    const client = createClient(this.databaseUrl, 'pulang_event_bus', this.logger)
    client.on('notification', ({ payload = '', processId: peerPid }) => {
      if (payload === CLOSE_PAYLOAD) this.peerPids.delete(peerPid)
      else this.receiveChunk(payload, peerPid)
    })
    client.once('end', () => this.scheduleReconnect())
    await client.connect()
    await client.query(`SET synchronous_commit = off; LISTEN ${CHANNEL}`)
    if (this.isClosed) return client.end()
    this.client = client
    this.peerCheckTimer = setInterval(() => {
      this.detectLostPeers(client).catch((error: unknown) =>
        this.logger.warn({ error }, 'peer check failed'),
      )
    }, PEER_CHECK_INTERVAL_MS)
    this.startFlush()
  }

  /** Delivers to this process synchronously, and to the others shortly afterwards. */
  publish(...message: BusMessage): void {
    this.deliverMessage(message)
    // Nothing accumulates during an outage, since `reconnected` makes every process catch up.
    if (!this.client) return
    this.pendingMessages.push(message)
    this.startFlush()
  }

  async close(): Promise<void> {
    this.isClosed = true
    clearTimeout(this.reconnectTimer)
    clearInterval(this.peerCheckTimer)
    while (this.activeFlush) await this.activeFlush
    await this.runSerially(() => this.client?.query(`NOTIFY ${CHANNEL}, '${CLOSE_PAYLOAD}'`)).catch(
      (error: unknown) => this.logger.warn({ error }, 'close notification dropped'),
    )
    await this.client?.end()
  }

  private deliverMessage([name, ...parameters]: BusMessage): void {
    this.emit(name, ...parameters)
  }

  private scheduleReconnect(): void {
    this.client = undefined
    this.receivedChunks = []
    this.peerPids.clear()
    clearInterval(this.peerCheckTimer)
    if (this.isClosed) return
    clearTimeout(this.reconnectTimer)
    this.reconnectTimer = setTimeout(() => {
      this.connect().then(
        () => this.publish('reconnected'),
        () => this.scheduleReconnect(),
      )
    }, RECONNECT_DELAY_MS)
  }

  // A killed process may have acknowledged writes whose events it had not yet sent.
  private async detectLostPeers(client: pg.Client): Promise<void> {
    if (this.peerPids.size === 0) return
    const { rows } = await this.runSerially(() =>
      client.query<{ pid: number }>(
        'SELECT unnest($1::int[]) AS pid EXCEPT SELECT pid FROM pg_stat_activity',
        [[...this.peerPids]],
      ),
    )
    for (const { pid } of rows) this.peerPids.delete(pid)
    if (rows.length > 0) this.deliverMessage(['reconnected'])
  }

  private startFlush(): void {
    if (this.activeFlush || !this.client || this.pendingMessages.length === 0) return
    this.activeFlush = this.sendBatch(this.client, this.pendingMessages.splice(0))
      .catch((error: unknown) => this.logger.warn({ error }, 'event batch dropped'))
      .then(() => waitForTimeout(BATCH_INTERVAL_MS))
      .finally(() => {
        this.activeFlush = undefined
        this.startFlush()
      })
  }

  // PostgreSQL delivers the notifications of one statement contiguously and in order.
  private async sendBatch(client: pg.Client, messages: BusMessage[]): Promise<void> {
    const text = Buffer.from(JSON.stringify(messages)).toString('base64')
    const chunkCount = Math.ceil(text.length / MAX_CHUNK_LENGTH)
    const payloads = Array.from({ length: chunkCount }, (_unused, index) => {
      const chunk = text.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH)
      return `${this.processId} ${chunkCount - index - 1} ${chunk}`
    })
    await this.runSerially(() =>
      client.query('SELECT pg_notify($1, unnest($2::text[]))', [CHANNEL, payloads]),
    )
  }

  private receiveChunk(payload: string, peerPid: number): void {
    const [senderId, remainingCount, chunk = ''] = payload.split(' ')
    if (senderId === this.processId) return
    this.peerPids.add(peerPid)
    this.receivedChunks.push(chunk)
    if (remainingCount !== '0') return
    const json = Buffer.from(this.receivedChunks.splice(0).join(''), 'base64').toString()
    for (const message of JSON.parse(json) as BusMessage[]) this.deliverMessage(message)
  }
}
