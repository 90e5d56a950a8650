import { createServer, type ServerResponse } from 'node:http'
import sharp from 'sharp'
import { listenOnLoopback } from '../../support/loopback'

type Reply = Buffer | ((response: ServerResponse) => unknown)

export const picture = (width: number, height: number) =>
  sharp({ create: { width, height, channels: 4, background: '#a172f8' } })
    .png()
    .toBuffer()

/** An image host on loopback. `serve` takes bytes or a handler, and gives their URL. */
export async function startLogoHost() {
  const files: { reply: Reply; hits: number }[] = []
  const fileAt = (address = '') =>
    files[Number(new URL(address, url).pathname.slice(1))]!
  const server = createServer((request, response) => {
    const file = fileAt(request.url)
    file.hits++
    if (Buffer.isBuffer(file.reply)) response.end(file.reply)
    else file.reply(response)
  })
  const { url } = await listenOnLoopback(server)
  return {
    url,
    serve: (reply: Reply) => `${url}/${files.push({ reply, hits: 0 }) - 1}`,
    hits: (address: string) => fileAt(address).hits,
    close: () =>
      new Promise((resolve) => server.close(resolve).closeAllConnections()),
  }
}
