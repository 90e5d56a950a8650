import { createServer } from 'node:http'
import sharp from 'sharp'
import { listenOnLoopback } from '../../support/loopback'

export const picture = (width, height) =>
  sharp({ create: { width, height, channels: 4, background: '#a172f8' } })
    .png()
    .toBuffer()

/** An image host on loopback. `serve` takes bytes or a handler, and gives their URL. */
export async function startLogoHost() {
  const files = []
  const fileAt = (address) => files[new URL(address, url).pathname.slice(1)]
  const server = createServer((request, response) => {
    const file = fileAt(request.url)
    file.hits++
    if (Buffer.isBuffer(file.reply)) response.end(file.reply)
    else file.reply(response)
  })
  const { url } = await listenOnLoopback(server)
  return {
    url,
    serve: (reply) => `${url}/${files.push({ reply, hits: 0 }) - 1}`,
    hits: (address) => fileAt(address).hits,
    close: () =>
      new Promise((resolve) => server.close(resolve).closeAllConnections()),
  }
}
