import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { setTimeout } from 'node:timers/promises'
import getPort from 'get-port'

const POLL_INTERVAL_MS = 50

export interface ServerProcess {
  url: string
  pid: number
  /** Sends the signal, by default SIGTERM, and waits for the process to exit. */
  stop: (signal?: NodeJS.Signals) => Promise<void>
}

/** Runs `node` with `nodeArguments` on a loopback port, and waits until it answers. */
export async function startServerProcess(
  nodeArguments: string[],
  environment: Record<string, string>,
  workingDirectory?: string,
): Promise<ServerProcess> {
  const port = environment.PORT ?? String(await getPort({ host: '127.0.0.1' }))
  const url = `http://127.0.0.1:${port}`
  const child = spawn(process.execPath, nodeArguments, {
    cwd: workingDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      HOST: '127.0.0.1',
      PORT: port,
      PUBLIC_URL: url,
      CONTACT_EMAIL: 'hello@pulang.example',
      ...environment,
    },
  })
  const exit = once(child, 'exit')
  while (!(await fetch(`${url}/healthz`).catch(() => undefined))) {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`)
    await setTimeout(POLL_INTERVAL_MS)
  }

  async function stop(signal?: NodeJS.Signals): Promise<void> {
    child.kill(signal)
    await exit
  }
  return { url, pid: Number(child.pid), stop }
}

/** Starts the built server with the stand-ins of the GatewayHost at `gatewayHostUrl`. */
export function startBuiltServer(
  gatewayHostUrl: string,
  environment: Record<string, string>,
): Promise<ServerProcess> {
  return startServerProcess(['apps/backend/dist/index.js'], {
    GATEWAYS_MODULE: path.join(import.meta.dirname, 'stand-ins/remote-gateways.js'),
    GATEWAY_HOST_URL: gatewayHostUrl,
    RATE_LIMIT_SCALE: '1000000',
    ...environment,
  })
}
