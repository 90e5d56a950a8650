import type { z } from 'zod'
import { MEGABYTE, readTextAtMost } from '../../runtime/readAtMost'

const TIMEOUT_MS = 10_000
/** A full page is about 60 KB. */
const LARGEST_REPLY_BYTES = 4 * MEGABYTE

export interface Reply {
  status: number
  headers: Headers
  /** Null when it is too large. */
  text: string | null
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
    const { status, headers, body } = response
    return {
      status,
      headers,
      text: await readTextAtMost(body, LARGEST_REPLY_BYTES),
    }
  } catch {
    throw new Error(
      timeout.aborted ? 'Twitch timed out' : 'Twitch could not be reached',
    )
  }
}

export function readReply<T>({ status, text }: Reply, schema: z.ZodType<T>): T {
  if (status !== 200) throw new Error(`Twitch answered ${status}`)
  if (text === null)
    throw new Error(
      `Twitch sent more than ${LARGEST_REPLY_BYTES / MEGABYTE} MB`,
    )
  try {
    return schema.parse(JSON.parse(text))
  } catch {
    throw new Error('Twitch sent a reply that could not be read')
  }
}
