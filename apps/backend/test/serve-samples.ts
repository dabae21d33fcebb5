import setUpTestRun from './global-setup'
import { startSampleServer } from './sample-server'

// Runs as a child process: it reports the server to its parent, and stops when that disconnects.
const tearDownTestRun = await setUpTestRun()
const { url, users, stop } = await startSampleServer()
process.send({ url, users })
process.once('disconnect', async () => {
  await stop()
  await tearDownTestRun()
})
