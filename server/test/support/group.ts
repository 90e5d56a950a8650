import type { Environment } from '../../src/runtime/settings'
import { startBackendProcess } from './backendProcess'
import { until } from './until'

/** Two backends that start together on one database. Resolves once one of them leads. */
export async function startGroup(env: Environment, program?: string[]) {
  const start = () => startBackendProcess({ env, program })
  const backends = await Promise.all([start(), start()])
  const leads = await until(async () => {
    const answers = await Promise.all(backends.map(isLeader))
    return answers.includes(true) ? answers : null
  })
  const [leader, follower] = leads[0] ? backends : [backends[1], backends[0]]
  return {
    leader,
    follower,
    close: async () =>
      void (await Promise.all([leader.kill(), follower.kill()])),
  }
}

type Backend = Awaited<ReturnType<typeof startBackendProcess>>

export const isLeader = async (backend: Backend) =>
  (await backend.json<{ isLeader: boolean }>('/health')).isLeader
