import javascript from '@eslint/js'
import expo from 'eslint-config-expo/flat.js'
import importPlugin from 'eslint-plugin-import'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import typescript from 'typescript-eslint'

const BACKEND = 'apps/backend/src'
const MOBILE = 'apps/mobile/src'
const SHARED = 'packages/shared/src'
const TESTS = ['**/__tests__/**', '**/test/**', 'e2e/**']

// Each layer may import only the layers after it. Directories in one group may import each other.
const BACKEND_LAYERS = [
  ['cli'],
  ['assembly'],
  ['routes', 'pages', 'realtime', 'jobs'],
  ['middleware'],
  ['services'],
  ['db'],
  ['lib', 'workers', 'i18n', 'gateways', 'config'],
]
const MOBILE_LAYERS = [
  ['navigation', 'providers'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['services'],
  ['store'],
  ['lib', 'theme', 'i18n', 'gateways'],
]

function buildLayerZones(root, layers) {
  const resolvePaths = (names) => names.map((name) => `${root}/${name}`)
  return layers.slice(1).map((layer, index) => ({
    target: resolvePaths(layer),
    from: resolvePaths(layers.slice(0, index + 1).flat()),
    message: 'Imports run one way; see docs/architecture.md.',
  }))
}

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] }
}

const SQL_PACKAGES = { regex: '^(pg|sql-template-tag)$', message: 'SQL belongs in db/.' }
const EXPRESS = { regex: '^express$', message: 'Services and lower layers do not see Express.' }
const AXIOS = { regex: '^axios$', message: 'HTTP calls belong in services/.' }
const BARRELS = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  allowTypeImports: true,
  message: 'Import the subpath; Metro would bundle the whole package.',
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    '.cache',
    'test-results',
    'apps/mobile/{ios,android}',
  ]),
  { files: ['{apps,dev}/mobile/**'], extends: [expo] },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: importPlugin.flatConfigs.recommended.plugins,
    languageOptions: { globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.json' } },
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // Expo, Babel and Jest load their configuration as CommonJS.
    files: ['{apps,dev}/mobile/**/*.js'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'max-lines': ['error', 300],
    },
  },
  {
    files: [BACKEND, MOBILE, SHARED].map((root) => `${root}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', { object: 'process', property: 'env' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: [BACKEND, MOBILE, SHARED],
              from: ['dev', 'e2e', 'apps/backend/test', 'apps/mobile/test'],
              message: 'Only an entry point in dev/ or a test may supply a stand-in.',
            },
            {
              target: ['routes', 'pages', 'realtime', 'cli'].map((name) => `${BACKEND}/${name}`),
              from: `${BACKEND}/db`,
              message: 'Entry points reach the database through a service.',
            },
            ...buildLayerZones(BACKEND, BACKEND_LAYERS),
            ...buildLayerZones(MOBILE, MOBILE_LAYERS),
          ],
        },
      ],
    },
  },
  {
    files: [`${BACKEND}/config/**`],
    rules: { 'no-restricted-properties': 'off' },
  },
  {
    // A dropped promise on the server is a lost write or an unhandled rejection.
    files: [`${BACKEND}/**/*.ts`],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      ...restrictImports(SQL_PACKAGES),
    },
  },
  {
    files: [`${BACKEND}/{services,lib}/**`],
    ignores: TESTS,
    rules: restrictImports(SQL_PACKAGES, EXPRESS),
  },
  { files: [`${BACKEND}/db/**`], rules: restrictImports(EXPRESS) },
  { files: [`${MOBILE}/**`], ignores: TESTS, rules: restrictImports(AXIOS, BARRELS) },
  { files: [`${MOBILE}/services/**`], rules: restrictImports(BARRELS) },
  {
    files: [`${MOBILE}/**`],
    ignores: [`${MOBILE}/theme/**`, ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours belong in theme/.',
        },
      ],
    },
  },
  {
    files: [`${SHARED}/**`],
    ignores: TESTS,
    rules: restrictImports({
      regex: '^(node:|react|@pulang/)',
      message: 'The shared package has no React, Node or I/O.',
    }),
  },
)
