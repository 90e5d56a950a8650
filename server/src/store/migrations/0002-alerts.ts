import { sql, type Kysely } from 'kysely'

const STATEMENTS = [
  sql`create table installs (
    id uuid primary key,
    push_token text,
    notifications_enabled boolean not null default true,
    data_saver boolean not null default false,
    time_format text not null default '24h',
    seen_at timestamptz not null default now()
  )`,
  sql`create index installs_by_age on installs (seen_at)`,

  sql`create table follows (
    install_id uuid not null references installs on delete cascade,
    target_type text not null,
    target_id text not null,
    notify boolean not null,
    created_at timestamptz not null default now(),
    primary key (install_id, target_type, target_id)
  )`,
  sql`create index followers on follows (target_type, target_id, install_id) where notify`,

  sql`alter table alert_outbox
    add column next_install_id uuid default '00000000-0000-0000-0000-000000000000'`,

  sql`create table alert_deliveries (
    match_id text not null,
    install_id uuid not null,
    primary key (match_id, install_id)
  )`,

  sql`create table demo_pushes (
    install_id uuid not null,
    match_id text not null,
    title text not null,
    body text not null,
    expires_at timestamptz not null,
    primary key (install_id, match_id)
  )`,
]

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await statement.execute(db)
}
