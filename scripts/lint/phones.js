// The app is tested in a browser and on Node, which both accept code that a phone would crash on.
import globals from 'globals'

/** Browser globals that React Native has too. */
const ON_PHONES = `
  AbortController AbortSignal atob Blob btoa cancelAnimationFrame cancelIdleCallback clearInterval
  clearTimeout console fetch FormData Headers performance queueMicrotask Request
  requestAnimationFrame requestIdleCallback Response setInterval setTimeout TextDecoder TextEncoder
  URL URLSearchParams WebSocket XMLHttpRequest`
  .trim()
  .split(/\s+/)

const DOM_GLOBALS = [...Object.keys(globals.browser), 'Buffer']
  .filter((name) => !ON_PHONES.includes(name))
  .map((name) => ({ name, message: 'Phones lack it: use a .web file.' }))

const NOT_ON_HERMES = [
  ...['toSorted', 'toSpliced', 'toReversed'].map((property) => ({ property })),
  ...Object.entries({
    AbortSignal: ['any', 'timeout'],
    Array: ['fromAsync'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['withResolvers'],
  }).flatMap(([object, properties]) =>
    properties.map((property) => ({ object, property })),
  ),
].map((entry) => ({ ...entry, message: 'Phones (Hermes) lack it.' }))

const FIXED_INLINE_STYLE = {
  selector:
    'JSXAttribute[name.name=/^style$|Style$/] ObjectExpression > Property > Literal.value',
  message: 'Fixed styles go in a StyleSheet. Only computed values are inline.',
}

export const phoneRules = [
  {
    files: [
      'app/{App.tsx,index.ts}',
      'app/src/**/*.{ts,tsx}',
      'core/src/**/*.ts',
    ],
    ignores: ['**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...DOM_GLOBALS],
      'no-restricted-properties': ['error', ...NOT_ON_HERMES],
    },
  },
  {
    files: ['app/**/*.tsx'],
    rules: { 'no-restricted-syntax': ['error', FIXED_INLINE_STYLE] },
  },
]
