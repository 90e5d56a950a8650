import { once } from 'node:events'
import { constants, open, stat } from 'node:fs/promises'
import { createServer } from 'node:net'
import { join } from 'node:path'
import { StartError } from '../../runtime/startError'

/** BSD's flag to lock a file as it opens, which Node passes on but does not name. */
const O_EXLOCK = 0x20

type Unlock = () => Promise<void>

async function lockByFile(folder: string): Promise<Unlock> {
  const flags = constants.O_CREAT | constants.O_NONBLOCK | O_EXLOCK
  const file = await open(join(folder, 'lock'), flags)
  return () => file.close()
}

async function lockBySocket(folder: string): Promise<Unlock> {
  const { dev, ino } = await stat(folder, { bigint: true })
  const namespace = process.platform === 'win32' ? '\\\\.\\pipe\\' : '\0'
  const server = createServer((socket) => socket.destroy()).unref()
  server.listen(`${namespace}live-match-tracker-${dev}-${ino}`)
  await once(server, 'listening')
  return async () => void (await once(server.close(), 'close'))
}

/**
 * Two processes on one folder would silently lose data. The kernel holds this lock, so it cannot
 * be taken from a busy process, and a killed one gives it up at once.
 */
export async function lockFolder(folder: string): Promise<Unlock> {
  const lock = process.platform === 'darwin' ? lockByFile : lockBySocket
  return lock(folder).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE' && error.code !== 'EAGAIN') throw error
    throw new StartError(`DATA_DIR ${folder} is in use by another backend`)
  })
}
