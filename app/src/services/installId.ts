import { getRandomValues } from 'expo-crypto'
import once from 'lodash/once'
import { readStored, writeStored } from './storage'

const KEY = 'installId'
const UUID = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/

// Browsers offer randomUUID on HTTPS only, and the web app also runs on a home network.
function randomUuid(): string {
  const random = getRandomValues(new Uint8Array(36))
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(
    /[xy]/g,
    (place, index: number) => {
      const digit = (random[index] as number) % 16
      return (place === 'x' ? digit : 8 + (digit % 4)).toString(16)
    },
  )
}

export const installId = once(async (): Promise<string> => {
  const stored = await readStored(KEY)
  if (typeof stored === 'string' && UUID.test(stored)) return stored
  const id = randomUuid()
  // Full storage must not stop the app: the id then lasts for this run.
  await writeStored(KEY, id).catch(() => {})
  return id
})
