const { once } = require('node:events')

module.exports = async () => {
  globalThis.sampleServerProcess.disconnect()
  await once(globalThis.sampleServerProcess, 'exit')
}
