import type { FollowBody, HeldFollow, InstallBody } from '@lmt/core/api/install'
import type { Target } from '@lmt/core/model/follow'
import { confirm, findFollow, reconcile } from './ledger'
import type { LedgerStore } from './ledgerStore'

export interface FollowServer {
  putInstall(settings: InstallBody): Promise<HeldFollow[]>
  /** False when the server refuses this one follow, as it does a team that it doesn't know yet. */
  putFollow(follow: FollowBody): Promise<boolean>
  deleteFollow(target: Target): Promise<void>
}

/** Sends the settings, then in order every follow that the server lacks. Rejects unless the server took it all. */
export async function syncFollows(
  store: LedgerStore,
  server: FollowServer,
  settings: InstallBody,
): Promise<void> {
  await store.save()
  const held = await server.putInstall(settings)
  const sends = settings.notificationsEnabled && Boolean(settings.pushToken)
  await store.edit(reconcile(held, sends))

  let refused = 0
  for (const target of store.state.get().ledger.pending) {
    const notify = findFollow(store.state.get().ledger, target)?.notify
    if (notify === undefined) await server.deleteFollow(target)
    else if (!(await server.putFollow({ ...target, notify }))) {
      refused++
      continue
    }
    await store.edit(confirm(target, notify))
  }
  if (refused > 0) throw new Error(`The server refused ${refused} follows`)
}
