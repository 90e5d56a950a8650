import pg from 'pg'
import type { Logger } from 'pino'
import { pause } from '../../runtime/pause'
import type { Member } from '../database'

/** A backend that has been silent for this long, frozen or cut off, loses what it had locked. */
export const SILENCE_LIMIT_MS = 10_000
const HEARTBEAT_MS = 1000

interface Group {
  config: pg.ClientConfig
  /** Names both the channel and the leader's lock. */
  name: string
  /** This backend's signature on its own announcements. */
  self: string
  log: Logger
}

/** Listens and stands for leader on one connection. The lock, and so the lead, ends with it. */
async function attend(
  { config, name, self }: Group,
  member: Member,
  stop: AbortSignal,
): Promise<void> {
  const session = new AbortController()
  const { signal } = session
  const end = (reason: unknown): void => session.abort(reason)
  const client = new pg.Client({ ...config, query_timeout: SILENCE_LIMIT_MS })
  client.on('error', end).on('notification', ({ payload }) => {
    if (payload !== self) member.catchUp().catch(end)
  })
  stop.addEventListener('abort', end, { signal })

  let leading: Promise<void> | undefined
  try {
    await client.connect()
    await client.query(`set idle_session_timeout = ${SILENCE_LIMIT_MS}`)
    await client.query(`listen ${name}`)
    // Whatever was announced while we were away is in the tables.
    await member.catchUp()
    while (!signal.aborted) {
      // The holder asks too: that is its heartbeat, and taking the lock again does no harm.
      const { rows } = await client.query<{ leads: boolean }>(
        'select pg_try_advisory_lock(hashtext($1)) as leads',
        [name],
      )
      if (rows[0]?.leads) leading ??= member.lead(signal).catch(end)
      await pause(HEARTBEAT_MS, signal)
    }
  } catch (error) {
    end(error)
  }
  await leading
  await client.end()
  if (!stop.aborted) throw signal.reason
}

/** Stays in the group through lost connections, until the signal aborts. */
export async function joinGroup(
  group: Group,
  member: Member,
  stop: AbortSignal,
): Promise<void> {
  let lastReason = ''
  while (!stop.aborted) {
    await attend(group, member, stop).catch(({ message: reason }: Error) => {
      if (reason !== lastReason)
        group.log.warn({ reason }, 'Lost the database, and will keep trying')
      lastReason = reason
    })
    await pause(HEARTBEAT_MS, stop)
  }
}
