import type { Shape } from '@lmt/core/codec/shape'
import { decodeMessage } from '@lmt/core/feed/messages'

/** Reads a backend's routes. `json` and `lean` throw on any status but 200. */
export function clientOf(url: string) {
  const get = (path: string, headers = {}) => fetch(url + path, { headers })
  async function getOk(path: string) {
    const response = await get(path)
    if (response.ok) return response
    throw new Error(`${path}: ${response.status} ${await response.text()}`)
  }
  return {
    get,
    json: async <T>(path: string) => (await (await getOk(path)).json()) as T,
    lean: async <T>(shape: Shape<T>, path: string) =>
      decodeMessage(
        shape,
        new Uint8Array(await (await getOk(path)).arrayBuffer()),
      ),
  }
}
