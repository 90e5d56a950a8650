import { z } from 'zod'
import type { Settings } from '../../runtime/settings'
import { readReply, send } from './request'

/** An hour at the usual period, as Twitch requires. */
const VALIDATE_PERIODS = 720

const tokenReply = z.object({ access_token: z.string().regex(/^[!-~]+$/) })

export interface TwitchAuth {
  token(signal: AbortSignal): Promise<string>
  /** An app token can't be refreshed, so a refused one is replaced. */
  discard(): void
}

export function createAuth(settings: Settings): TwitchAuth {
  let token: string | null = null
  let validatedAt = -Infinity

  async function requestToken(signal: AbortSignal): Promise<string> {
    const response = await send(`${settings.TWITCH_AUTH_URL}/token`, signal, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: settings.TWITCH_CLIENT_ID ?? '',
        client_secret: settings.TWITCH_CLIENT_SECRET ?? '',
        grant_type: 'client_credentials',
      }),
    })
    if ([400, 401, 403].includes(response.status))
      throw new Error(
        `Twitch rejected TWITCH_CLIENT_ID or TWITCH_CLIENT_SECRET (${response.status})`,
      )
    return readReply(response, tokenReply).access_token
  }

  async function isRevoked(signal: AbortSignal): Promise<boolean> {
    const { status } = await send(
      `${settings.TWITCH_AUTH_URL}/validate`,
      signal,
      { headers: { Authorization: `OAuth ${token}` } },
    )
    validatedAt = Date.now()
    return status === 401
  }

  return {
    async token(signal) {
      token ??= await requestToken(signal)
      const isDue =
        Date.now() - validatedAt >= VALIDATE_PERIODS * settings.SOURCE_POLL_MS
      if (isDue && (await isRevoked(signal))) token = await requestToken(signal)
      return token
    },
    discard() {
      token = null
    },
  }
}
