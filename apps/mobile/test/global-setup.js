const { fork } = require('node:child_process')
const { once } = require('node:events')

/** Starts the real server with the sample data, in a process outside Jest's module system. */
module.exports = async () => {
  const serverProcess = fork(require.resolve('../../backend/test/serve-samples.ts'), {
    execArgv: ['--import', 'tsx'],
  })
  const [details] = await Promise.race([
    once(serverProcess, 'message'),
    once(serverProcess, 'exit'),
  ])
  if (!details?.url) throw new Error(`The sample server exited with code ${details}`)
  process.env.SAMPLE_SERVER = JSON.stringify(details)
  globalThis.sampleServerProcess = serverProcess
}
