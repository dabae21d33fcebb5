const resolveForPreset = require(require('jest-expo/jest-preset').resolver)

// Worklets' native files need its C++ runtime; without them it runs on the JavaScript thread.
module.exports = (request, options) => {
  const isWorklets = `${options.basedir} ${request}`.includes('react-native-worklets')
  const extensions = options.extensions?.filter((name) => !isWorklets || !name.includes('native'))
  return resolveForPreset(request, { ...options, extensions })
}
