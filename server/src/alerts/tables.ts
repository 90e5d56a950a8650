import type { TargetType, TimeFormat } from '@lmt/core/model/follow'
import type { Generated, Kysely } from 'kysely'

type AlertTables = {
  installs: {
    id: string
    push_token: string | null
    notifications_enabled: Generated<boolean>
    data_saver: Generated<boolean>
    time_format: Generated<TimeFormat>
    seen_at: Generated<Date>
  }
  follows: {
    install_id: string
    target_type: TargetType
    target_id: string
    notify: boolean
    created_at: Generated<Date>
  }
  alert_outbox: {
    match_id: string
    live_at: Date
    /** The install id from which followers are still to be told. Null once all are. */
    next_install_id: Generated<string | null>
  }
  /** The pushes that may have left. The key is what keeps each to one sending. */
  alert_deliveries: { match_id: string; install_id: string }
  demo_pushes: {
    install_id: string
    match_id: string
    title: string
    body: string
    expires_at: Date
  }
  teams: { id: string; name: string }
  leagues: { id: string; name: string }
}

export type AlertsDb = Kysely<AlertTables>

export const withAlertTables = (db: Kysely<object>): AlertsDb =>
  db.withTables<AlertTables>()
