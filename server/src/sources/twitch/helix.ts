import { setTimeout as sleep } from 'node:timers/promises'
import clamp from 'lodash/clamp'
import type { Settings } from '../../runtime/settings'
import { createAuth } from './auth'
import { send, type Reply } from './request'

/** Twitch's bucket refills in a minute, so a longer wait means that the clocks disagree. */
const LONGEST_WAIT_MS = 60_000

export type HelixGet = (path: string, signal: AbortSignal) => Promise<Reply>

/** Calls Helix within its rate limit. A 401 or a 429 is tried once more. */
export function createHelix(settings: Settings): HelixGet {
  const auth = createAuth(settings)
  let notBefore = 0

  const attempt: HelixGet = async (path, signal) => {
    const waitMs = notBefore - Date.now()
    if (waitMs > 0) await sleep(waitMs, undefined, { signal })
    const reply = await send(`${settings.TWITCH_API_URL}/${path}`, signal, {
      headers: {
        Authorization: `Bearer ${await auth.token(signal)}`,
        'Client-Id': settings.TWITCH_CLIENT_ID ?? '',
      },
    })
    const { status, headers } = reply
    if (status === 401) auth.discard()
    if (status === 429 || headers.get('Ratelimit-Remaining') === '0') {
      const resetAt = Number(headers.get('Ratelimit-Reset')) * 1000 || 0
      const now = Date.now()
      notBefore =
        now + clamp(resetAt - now, settings.SOURCE_POLL_MS, LONGEST_WAIT_MS)
    }
    return reply
  }

  return async (path, signal) => {
    const reply = await attempt(path, signal)
    return [401, 429].includes(reply.status) ? attempt(path, signal) : reply
  }
}
