import http, { type IncomingMessage } from 'node:http'
import https from 'node:https'
import { z } from 'zod'
import { MEGABYTE, readTextAtMost } from '../../runtime/readAtMost'
import { retryAfterMs } from '../../runtime/retryAfter'
import { NotTakenError, type Relay } from './relay'

const TIMEOUT_MS = 10_000
const LONGEST_RETRY_AFTER_MS = 60_000
/** Twice what a whole batch of the longest tokens takes. */
const LARGEST_REPLY_BYTES = 8 * MEGABYTE
const BUSY_STATUSES = [429, 503]

const replySchema = z
  .object({ invalidTokens: z.array(z.string()) })
  .catch({ invalidTokens: [] })

/** The operator's relay. Its errors name neither the address, which can hold a secret, nor a token. */
export function webhookRelay(url: string, timeoutMs = TIMEOUT_MS): Relay {
  return async (call) => {
    const reply = await post(new URL(url), JSON.stringify(call), timeoutMs)
    const body = await readTextAtMost(reply, LARGEST_REPLY_BYTES)
      .then((text) => JSON.parse(text ?? 'null'))
      .catch(() => null)
    const status = reply.statusCode!
    if (status < 300) return replySchema.parse(body).invalidTokens

    const reason = `The push relay answered ${status}`
    throw BUSY_STATUSES.includes(status)
      ? new NotTakenError(
          reason,
          retryAfterMs(reply.headers['retry-after'], LONGEST_RETRY_AFTER_MS),
        )
      : new Error(reason)
  }
}

/**
 * Each call has a connection of its own: only a failure to connect proves
 * that nothing arrived, and a reused connection can break without that proof.
 */
function post(
  url: URL,
  body: string,
  timeoutMs: number,
): Promise<IncomingMessage> {
  const isSecure = url.protocol === 'https:'
  const request = (isSecure ? https : http).request(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    agent: false,
    signal: AbortSignal.timeout(timeoutMs),
  })
  return new Promise((resolve, reject) => {
    let connected = false
    request
      .on('socket', (socket) =>
        socket.once(isSecure ? 'secureConnect' : 'connect', () => {
          connected = true
        }),
      )
      .on('response', resolve)
      .on('error', ({ code }: NodeJS.ErrnoException) => {
        const cause = code === 'ABORT_ERR' ? 'timed out' : code
        reject(
          connected
            ? new Error(`The push relay did not answer (${cause})`)
            : new NotTakenError(`The push relay can't be reached (${cause})`),
        )
      })
      .end(body)
  })
}
