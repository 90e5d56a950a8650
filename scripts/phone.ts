// Serves what a phone on the same Wi-Fi needs: the backend, and an Expo dev server that knows its address.
import { once } from 'node:events'
import { networkInterfaces } from 'node:os'
import { startBackend } from '../server/src/backend'
import { readEnvFile } from '../server/src/runtime/envFile'
import { parseSettings } from '../server/src/runtime/settings'
import { StartError } from '../server/src/runtime/startError'
import { startExpo } from './support/expo'
import { lanAddress } from './support/lanAddress'

async function servePhones(): Promise<number> {
  const environment = { ...(await readEnvFile('.env')), ...process.env }
  const host = environment.PHONE_HOST?.trim() || lanAddress(networkInterfaces())
  const backend = await startBackend({
    settings: parseSettings({ ...environment, HOST: host }),
  })
  console.log(
    `The backend is at ${backend.url}. Open the link below in Expo Go.`,
  )

  const reach = ['127.0.0.1', 'localhost'].includes(host)
    ? '--localhost'
    : '--lan'
  const expo = startExpo(['start', '--go', reach, ...process.argv.slice(2)], {
    API_URL: backend.url,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  })
  for (const signal of ['SIGINT', 'SIGTERM'] as const)
    process.on(signal, () => expo.kill(signal))
  const [status] = await once(expo, 'exit')
  await backend.stop()
  return status ?? 0
}

try {
  process.exit(await servePhones())
} catch (error) {
  console.error(error instanceof StartError ? error.message : error)
  process.exit(1)
}
