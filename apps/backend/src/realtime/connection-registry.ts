import type { Connection } from './connection'

/** The open connections of this process, by user. */
export class ConnectionRegistry {
  private readonly connectionsByUser = new Map<string, Connection[]>()

  /** The connection is removed when it closes. */
  addConnection(userId: string, connection: Connection): void {
    this.connectionsByUser.set(userId, [...this.listUserConnections(userId), connection])
    void connection.closed.then(() => {
      const remaining = this.listUserConnections(userId).filter((other) => other !== connection)
      if (remaining.length > 0) this.connectionsByUser.set(userId, remaining)
      else this.connectionsByUser.delete(userId)
    })
  }

  listUserConnections(userId: string): Connection[] {
    return this.connectionsByUser.get(userId) ?? []
  }

  listConnections(): Connection[] {
    return [...this.connectionsByUser.values()].flat()
  }
}
