// Imports run one way: app -> core <- server, and down the server's layers.

const FEATURES = ['alerts', 'browse', 'streams']

/** The folders of server/src that each one may import, all of them listed before it. Only backend.ts sees them all. */
const SERVER_LAYERS = {
  runtime: [],
  sources: ['runtime'],
  tracker: ['sources'],
  ingest: ['runtime', 'sources', 'tracker'],
  store: ['runtime', 'sources', 'tracker', 'ingest'],
  foundation: ['runtime', 'store'],
  api: ['runtime', 'store', 'foundation'],
  ...Object.fromEntries(
    FEATURES.map((name) => [
      name,
      ['runtime', 'sources', 'tracker', 'store', 'api'],
    ]),
  ),
}

const otherWorkspaces = (...names) => ({
  regex: `^@lmt/(${names.join('|')})|^(\\.\\./)+(app|core|server)/(src|test)/`,
  message: 'Imports run app -> @lmt/core <- server.',
})

const NO_NODE = {
  regex: '^node:',
  message: 'This code does no I/O.',
}

const DEEP_ONLY = [
  'lodash',
  'date-fns',
  'date-fns/locale',
  '@expo/vector-icons',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the one part that you use: the root bundles them all.',
}))

const ZOD_TYPES_ONLY = {
  regex: '^zod($|/)|^(@lmt/core|\\.\\.)/api/',
  allowTypeImports: true,
  message: 'Use `import type`: zod would add 100 KB to the app.',
}
const APP_ZOD_TYPES_ONLY = {
  ...ZOD_TYPES_ONLY,
  regex: '^zod($|/)|^@lmt/core/api/',
}

function restrict(files, patterns, paths = []) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns, paths }] },
  }
}

function restrictLayer([layer, allowed]) {
  const barred = [...Object.keys(SERVER_LAYERS), 'backend', 'main'].filter(
    (other) => other !== layer && !allowed.includes(other),
  )
  return restrict(
    [`server/src/${layer}/**`],
    [
      otherWorkspaces('app'),
      {
        regex: `^(\\.\\./)+(${barred.join('|')})(/|$)`,
        message: `${layer}/ may import only from ${[layer, ...allowed].join(', ')}.`,
      },
      ...(layer === 'tracker' ? [NO_NODE] : []),
    ],
  )
}

const CORE = [otherWorkspaces('app', 'server'), NO_NODE]

export const importRules = [
  restrict(
    ['app/{App.tsx,index.ts}', 'app/src/**'],
    [otherWorkspaces('server'), NO_NODE, APP_ZOD_TYPES_ONLY],
    DEEP_ONLY,
  ),
  restrict(['core/src/**'], [...CORE, ZOD_TYPES_ONLY], DEEP_ONLY),
  restrict(['core/src/api/**'], CORE, DEEP_ONLY),
  restrict(['server/src/**'], [otherWorkspaces('app')]),
  ...Object.entries(SERVER_LAYERS).map(restrictLayer),
]
