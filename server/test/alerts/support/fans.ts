import { randomUUID } from 'node:crypto'
import { sql, type Kysely } from 'kysely'

export const SETTINGS = {
  notificationsEnabled: true,
  dataSaver: false,
  timeFormat: '24h',
}

/** One install, as it talks to a backend. */
export function fanOf(url: string, installId: string = randomUUID()) {
  const call = (method: string, path: string, body?: unknown) =>
    fetch(url + path, {
      method,
      headers: {
        'x-install-id': installId,
        'content-type': 'application/json',
      },
      body: JSON.stringify(body),
    })
  const install = (fields = {}) =>
    call('PUT', '/install', { ...SETTINGS, ...fields })
  return {
    installId,
    call,
    install,
    follow: (targetType: string, targetId: string, notify = true) =>
      call('PUT', '/follows', { targetType, targetId, notify }),
    unfollow: (targetType: string, targetId: string) =>
      call('DELETE', `/follows/${targetType}/${targetId}`),
    follows: async () =>
      ((await (await install()).json()) as { follows: unknown[] }).follows,
  }
}

/** Stores installs that follow every one of the targets, such as `team/7`. Each has the token `token-<id>`. */
export async function addFollowers(
  db: Kysely<object>,
  count: number,
  ...targets: string[]
) {
  const ids = Array.from({ length: count }, () => randomUUID())
  await sql`
    insert into installs (id, push_token)
    select id, 'token-' || id from unnest(${ids}::uuid[]) id`.execute(db)
  for (const [type, id] of targets.map((target) => target.split('/'))) {
    await sql`
      insert into follows (install_id, target_type, target_id, notify)
      select unnest(${ids}::uuid[]), ${type}, ${id}, true`.execute(db)
  }
  return ids.sort()
}
