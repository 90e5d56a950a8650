import { execFile, type ExecFileException } from 'node:child_process'
import { promisify } from 'node:util'
import omit from 'lodash/omit'
import pLimit from 'p-limit'
import { SECRET_NAMES } from '../../runtime/settings'
import { isWebAddress } from './download'
import { originError, type Origin } from './origin'

export const MOST_PROCESSES = 4
const MOST_WAITING = 32
const MOST_OUTPUT_BYTES = 64 * 1024

const run = promisify(execFile)

/** Says how it failed without quoting its output, which may hold an address. */
function describe({ code, killed }: ExecFileException): string {
  if (typeof code === 'number') return `exited with code ${code}`
  if (code) return `could not be run (${code})`
  return killed ? 'timed out' : 'crashed'
}

/** Runs the operator's program, without a shell, to learn a channel's playlist. */
export function createResolver(
  program: string,
  timeoutMs = 7000,
): Origin['resolve'] {
  const limit = pLimit(MOST_PROCESSES)
  return async (channel) => {
    if (limit.pendingCount >= MOST_WAITING)
      throw originError('MEDIA_RESOLVER has too many casts waiting')
    const { stdout } = await limit(() =>
      run(program, [channel], {
        env: omit(process.env, SECRET_NAMES),
        timeout: timeoutMs,
        killSignal: 'SIGKILL',
        maxBuffer: MOST_OUTPUT_BYTES,
      }),
    ).catch((error: ExecFileException) => {
      throw originError(`MEDIA_RESOLVER ${describe(error)}`)
    })
    const url = stdout
      .split('\n')
      .map((line) => line.trim())
      .find(isWebAddress)
    if (!url) throw originError('MEDIA_RESOLVER printed no http(s) URL')
    return url
  }
}
