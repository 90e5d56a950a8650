import { EMPTY_MATCH } from '@lmt/core/feed/fold'
import type { Changes } from '../ingest/storage'
import type { Db } from './database'
import { writeLeagues, writeTeams } from './directory'
import type { HeldMatch } from './heldMatch'
import { rowsOf } from './matchRows'
import { insert, upsert } from './upsert'

/** `stored` holds the changed matches as they were, by id. Run it in a transaction. */
export async function writeChanges(
  db: Db,
  { teams, leagues, matches, removedMatchIds }: Changes<unknown>,
  stored: ReadonlyMap<string, HeldMatch>,
): Promise<void> {
  await writeTeams(db, teams)
  await writeLeagues(db, leagues)

  const rows = matches.map((change) =>
    rowsOf(change, stored.get(change.state.series.id)?.state ?? EMPTY_MATCH),
  )
  await upsert(
    db,
    'matches',
    rows.map(({ match }) => match),
  )
  await insert(
    db,
    'revisions',
    rows.flatMap(({ revisions }) => revisions),
  )
  await insert(
    db,
    'folds',
    rows.flatMap(({ folds }) => folds),
  )
  await upsert(
    db,
    'games',
    rows.flatMap(({ newGames }) => newGames),
  )
  await upsert(
    db,
    'games',
    rows.flatMap(({ replacedGames }) => replacedGames),
  )

  const alerts = matches
    .filter((change) => change.alerts)
    .map(({ state }) => ({
      match_id: state.series.id,
      live_at: new Date(state.time),
    }))
  if (alerts.length > 0) {
    await db
      .insertInto('alert_outbox')
      .values(alerts)
      .onConflict((conflict) => conflict.doNothing())
      .execute()
  }
  if (removedMatchIds.length > 0)
    await db.deleteFrom('matches').where('id', 'in', removedMatchIds).execute()
}
