import { readAtMost } from '../../runtime/readAtMost'
import { originError, type Download, type Location } from './origin'

const TIMEOUT_MS = 8000
/** What origins answer once a signed address has run out. */
const EXPIRED_STATUSES = [401, 403, 404, 410]

export const isWebAddress = (url: string): boolean =>
  /^https?:\/\//i.test(url) && URL.canParse(url)

export async function download(
  { url, range }: Location,
  mostBytes: number,
): Promise<Download> {
  if (!isWebAddress(url))
    throw originError('The cast names a file that is not on the web')
  const unreachable = (): never => {
    throw originError("The cast's server did not answer")
  }
  const response = await fetch(url, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
    headers: range && {
      Range: `bytes=${range.offset}-${range.offset + range.length - 1}`,
    },
  }).catch(unreachable)
  if (!response.ok || !response.body) {
    await response.body?.cancel().catch(unreachable)
    throw originError(`The cast's server answered ${response.status}`, {
      isExpired: EXPIRED_STATUSES.includes(response.status),
    })
  }
  const bytes = await readAtMost(response.body, mostBytes).catch(unreachable)
  if (!bytes) throw originError(`A file of the cast is over ${mostBytes} bytes`)
  const isWholeFile = range && response.status !== 206
  return {
    url: response.url,
    bytes: isWholeFile
      ? bytes.subarray(range.offset, range.offset + range.length)
      : bytes,
  }
}
