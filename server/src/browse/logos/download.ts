import { readAtMost } from '../../runtime/readAtMost'
import { isLogoHost, type ValveUrls } from './hosts'

const MOST_BYTES = 4_000_000
const MOST_REDIRECTS = 3
const REDIRECT_STATUSES = [301, 302, 303, 307, 308]

/** Follows redirects by hand, so that the host rule is applied before every request. */
export async function downloadLogo(
  source: string,
  settings: ValveUrls,
  signal: AbortSignal,
): Promise<Buffer> {
  let url = new URL(source)
  for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects++) {
    if (!isLogoHost(url, settings))
      throw new Error("it is not on one of Valve's hosts")
    const response = await fetch(url, { redirect: 'manual', signal }).catch(
      (error: Error) => {
        throw signal.aborted
          ? error
          : new Error('its host could not be reached')
      },
    )
    if (response.ok) {
      const bytes = await readAtMost(response.body, MOST_BYTES)
      if (!bytes) throw new Error(`it is over ${MOST_BYTES} bytes`)
      return bytes
    }
    await response.body?.cancel()
    const location = response.headers.get('location')
    if (!location || !REDIRECT_STATUSES.includes(response.status))
      throw new Error(`its host answered ${response.status}`)
    url = new URL(location, url)
  }
  throw new Error(`it redirects more than ${MOST_REDIRECTS} times`)
}
