const { availableParallelism } = require('node:os')

// A worker that has loaded the app holds about 1 GB.
const MAX_WORKER_COUNT = 4

// Packages that ship untranspiled ES modules or React Native source.
const TRANSFORMED_PACKAGES = [
  'react-native/(?!Libraries/Renderer/implementations)',
  'react-native-(reanimated|worklets)',
  'react-native-safe-area-context/jest',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@rnmapbox',
  '@shopify/flash-list',
  'lucide-react-native',
  'kdbush',
  'marked',
  'p-timeout',
  'standard-navigation',
  'supercluster',
  'uuid',
]

const SCRIPT_PATTERN = '\\.[jt]sx?$'

function defineProject(platform, extensions) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [, babelOptions] = preset.transform[SCRIPT_PATTERN]
  // Metro handles import() itself, whereas Jest needs it rewritten to require().
  const plugins = [require.resolve('@babel/plugin-transform-dynamic-import')]
  const transformer = ['babel-jest', { ...babelOptions, plugins }]
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: extensions.map((extension) => `<rootDir>/src/**/__tests__/*.test.${extension}`),
    resolver: '<rootDir>/test/resolver.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/setup.ts',
      '<rootDir>/../../packages/shared/test/seed-properties.ts',
    ],
    transform: { [SCRIPT_PATTERN]: transformer, '\\.mjs$': transformer },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The presets have no network, so axios uses Node's to reach the real server.
      '^axios$': require.resolve('axios'),
    },
  }
}

module.exports = {
  // Tests that render nothing (.ts) need only one preset.
  projects: [defineProject('ios', ['tsx', 'ts']), defineProject('android', ['tsx'])],
  globalSetup: '<rootDir>/test/global-setup.js',
  globalTeardown: '<rootDir>/test/global-teardown.js',
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  // Restarts a worker with a large heap, which may miss the 500 ms that Jest allows it to exit.
  workerIdleMemoryLimit: '400MB',
  testTimeout: 120_000,
}
