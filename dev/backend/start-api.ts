import { stopOnSignal } from '@pulang/backend/lib/shutdown'
import { exitWithError, printServerSummary, startDevServer } from './dev-server'

const server = await startDevServer('localhost').catch(exitWithError)
stopOnSignal(server.stop)
printServerSummary()
