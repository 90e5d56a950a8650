// Exports the web app, and compresses each file once so that the backend never has to.
import { readdir, readFile, rm, writeFile } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { runExpo } from '../support/expo'

const OUTPUT_DIR = resolve('dist/web')
const COMPRESSIBLE = /\.(css|html|ico|js|json|svg|ttf)$/

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path)
  await Promise.all([
    promisify(brotliCompress)(bytes).then((packed) =>
      writeFile(`${path}.br`, packed),
    ),
    promisify(gzip)(bytes, { level: 9 }).then((packed) =>
      writeFile(`${path}.gz`, packed),
    ),
  ])
}

await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIR], {
  // The web app talks to the origin that served it, whatever address the phones are given.
  API_URL: '',
  // An import is then a plain value, not a getter that every redraw calls.
  EXPO_UNSTABLE_LIVE_BINDINGS: 'false',
})
await rm(join(OUTPUT_DIR, 'metadata.json'))
const files = await readdir(OUTPUT_DIR, { recursive: true })
await Promise.all(
  files
    .filter((file) => COMPRESSIBLE.test(file))
    .map((file) => compress(join(OUTPUT_DIR, file))),
)
