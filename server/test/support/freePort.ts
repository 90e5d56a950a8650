import { once } from 'node:events'
import { createServer } from 'node:net'
import { listenOnLoopback } from './loopback'

/** For programs that cannot be told to take any free port. */
export async function freePort() {
  const server = createServer()
  const { port } = await listenOnLoopback(server)
  await once(server.close(), 'close')
  return port
}
