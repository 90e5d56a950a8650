import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { packagePath } from '../../src/paths'
import { sampleFile } from '../../src/streams/demo/sample'
import { listenOnLoopback } from './loopback'

/**
 * An HLS server on loopback that loops the demo's sample behind addresses that can expire, and a
 * copy of the example resolver that points at it. A channel named `mute...` has no audio rendition.
 */
export async function startCastOrigin(channels: string[]) {
  const folder = await mkdtemp(join(tmpdir(), 'cast-origin-'))
  const resolver = join(folder, 'resolver.mjs')
  await copyFile(packagePath('examples/resolver.mjs'), resolver)

  /** Each request that was served, as `channel/path`. */
  const requests: string[] = []
  /** Served in place of the sample, by `channel/path`. */
  const files = new Map<string, string | Buffer>()
  let token = 1
  let trouble: 'down' | 'silent' | null = null

  const server = createServer(async (request, response) => {
    const [, given, channel = '', ...rest] = request.url!.split('/')
    const path = rest.join('/')
    if (trouble === 'silent') return
    if (trouble === 'down') return response.writeHead(503).end()
    if (given !== `secret${token}`) return response.writeHead(403).end()
    const body =
      files.get(`${channel}/${path}`) ??
      (await sampleFile(`/${path}`, !channel.startsWith('mute')).catch(
        () => null,
      ))
    requests.push(`${channel}/${path}`)
    response.writeHead(body === null ? 404 : 200).end(body)
  })
  const { url } = await listenOnLoopback(server)

  const offer = (offered: string[]) =>
    writeFile(
      join(folder, 'channels.json'),
      JSON.stringify(
        Object.fromEntries(
          offered.map((name) => [
            name,
            `${url}/secret${token}/${name}/master.m3u8`,
          ]),
        ),
      ),
    )
  await offer(channels)

  return {
    url,
    resolver,
    requests,
    files,
    /** Sets the channels that the resolver knows. */
    offer,
    /** Every address given out so far now answers 403. */
    async expire() {
      token++
      await offer(channels)
    },
    setTrouble(kind: typeof trouble) {
      trouble = kind
      server.closeAllConnections()
    },
    async close() {
      server.close().closeAllConnections()
      await rm(folder, { recursive: true })
    },
  }
}

export type CastOrigin = Awaited<ReturnType<typeof startCastOrigin>>
