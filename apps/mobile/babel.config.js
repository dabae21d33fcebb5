const isAppFile = (filename) => Boolean(filename?.startsWith(__dirname))

module.exports = (api) => {
  api.cache(true)
  return {
    presets: ['babel-preset-expo'],
    env: {
      // Rewrites Paper's barrel imports, so unused components stay out of the bundle.
      production: { plugins: ['react-native-paper/babel'] },
    },
    overrides: [{ test: isAppFile, env: { test: { plugins: ['./test/babel-dynamic-import'] } } }],
  }
}
