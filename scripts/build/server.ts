// Bundles the backend, so that the package needs only the dependencies that hold binaries.
import { build } from 'esbuild'
import { dependencies } from '../../package.json'

// Bundled CommonJS libraries still call `require` for Node's own modules.
const PRELUDE = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module'
const require = createBundleRequire(import.meta.url)`

await build({
  entryPoints: ['server/src/main.ts'],
  outdir: 'dist/server',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  banner: { js: PRELUDE },
  logLevel: 'warning',
})
