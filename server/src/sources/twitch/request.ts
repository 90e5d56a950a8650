import type { z } from 'zod'

const TIMEOUT_MS = 10_000

export interface Reply {
  status: number
  headers: Headers
  text: string
}

/** Its errors are our own words: fetch's can quote a header, and headers hold secrets. */
export async function send(
  url: string,
  signal: AbortSignal,
  init: RequestInit,
): Promise<Reply> {
  const timeout = AbortSignal.timeout(TIMEOUT_MS)
  try {
    const response = await fetch(url, {
      ...init,
      signal: AbortSignal.any([signal, timeout]),
    })
    const { status, headers } = response
    return { status, headers, text: await response.text() }
  } catch {
    throw new Error(
      timeout.aborted ? 'Twitch timed out' : 'Twitch could not be reached',
    )
  }
}

export function readReply<T>({ status, text }: Reply, schema: z.ZodType<T>): T {
  if (status !== 200) throw new Error(`Twitch answered ${status}`)
  try {
    return schema.parse(JSON.parse(text))
  } catch {
    throw new Error('Twitch sent a reply that could not be read')
  }
}
