import { MEGABYTE, readTextAtMost } from '../../runtime/readAtMost'
import { retryAfterMs } from '../../runtime/retryAfter'

/** The largest real reply, the league list, is about 2 MB. */
const LARGEST_REPLY_BYTES = 32 * MEGABYTE
const LONGEST_PAUSE_POLLS = 120

export interface HostOptions {
  baseUrl: string
  /** Added to every call. No error quotes an address or a reply, so it cannot leak. */
  key?: string
  timeoutMs: number
  pollMs: number
}

/** A failure in our own words. */
class Refusal extends Error {}

async function textOf({ body }: Response): Promise<string> {
  const text = await readTextAtMost(body, LARGEST_REPLY_BYTES)
  if (text !== null) return text
  throw new Refusal(`sent more than ${LARGEST_REPLY_BYTES / MEGABYTE} MB`)
}

function reasonFor(error: Error): string {
  if (error instanceof Refusal) return error.message
  const { code = error.name } = (error.cause ?? {}) as { code?: string }
  return `could not be reached (${code})`
}

/** One of Valve's two hosts. */
export class Host {
  private readonly calls = new Set<AbortController>()
  private pausedUntil = 0

  constructor(private readonly options: HostOptions) {}

  /** `route` is a path such as `IDOTA2League/GetLiveGames/v001`. */
  async get(
    route: string,
    query: Record<string, string> = {},
  ): Promise<string> {
    const { baseUrl, key, timeoutMs } = this.options
    const search = new URLSearchParams(
      key === undefined ? query : { ...query, key },
    )
    const call = new AbortController()
    const timer = setTimeout(
      () =>
        call.abort(new Refusal(`did not answer within ${timeoutMs / 1000} s`)),
      timeoutMs,
    )
    this.calls.add(call)
    try {
      if (Date.now() < this.pausedUntil)
        throw new Refusal('is rate limited (HTTP 429)')
      const response = await fetch(`${baseUrl}/${route}?${search}`, {
        signal: call.signal,
      })
      if (response.ok) return await textOf(response)
      await response.body?.cancel()
      throw this.refusalOf(response)
    } catch (error) {
      // No cause: it can hold the address, and so the key.
      throw new Error(`${route.split('/')[1]} ${reasonFor(error as Error)}`)
    } finally {
      clearTimeout(timer)
      this.calls.delete(call)
    }
  }

  abandonCalls(): void {
    for (const call of this.calls) call.abort()
  }

  private refusalOf({ status, headers }: Response): Refusal {
    const { key, pollMs } = this.options
    if (key !== undefined && (status === 401 || status === 403))
      return new Refusal(`rejected STEAM_API_KEY (HTTP ${status})`)
    if (status !== 429) return new Refusal(`answered HTTP ${status}`)
    this.pausedUntil =
      Date.now() +
      retryAfterMs(headers.get('Retry-After'), LONGEST_PAUSE_POLLS * pollMs)
    return new Refusal('is rate limited (HTTP 429)')
  }
}
