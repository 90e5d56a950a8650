import { sql, type Kysely } from 'kysely'

const STATEMENTS = [
  sql`create table teams (
    id text primary key,
    name text not null,
    tag text not null,
    region text not null,
    logo_source text not null,
    search_key text not null,
    tag_key text not null
  )`,
  sql`create table leagues (
    id text primary key,
    name text not null,
    tier text not null,
    is_championship boolean not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    last_active_at timestamptz not null,
    search_key text not null
  )`,
  sql`create table matches (
    id text primary key,
    league_id text not null,
    team_a_id text,
    team_b_id text,
    status text not null,
    scheduled_at timestamptz not null,
    seq integer not null,
    changed_at timestamptz not null,
    node_key text,
    series bytea not null,
    notes text not null,
    has_rewind boolean not null default true
  )`,
  sql`create index matches_by_status on matches (status, scheduled_at, id)`,
  sql`create index matches_by_start on matches (scheduled_at, id)`,
  sql`create index matches_by_league on matches (league_id, scheduled_at)`,
  sql`create index matches_by_team_a on matches (team_a_id, scheduled_at)`,
  sql`create index matches_by_team_b on matches (team_b_id, scheduled_at)`,
  sql`create index matches_by_change on matches (changed_at)`,
  sql`create index matches_to_prune on matches (changed_at) where has_rewind`,
  sql`create table games (
    id text primary key,
    match_id text not null references matches on delete cascade,
    fold bytea
  )`,
  sql`create index games_by_match on games (match_id)`,
  sql`create table revisions (
    match_id text not null references matches on delete cascade,
    seq integer not null,
    time timestamptz not null,
    format smallint not null,
    bytes bytea not null,
    primary key (match_id, seq)
  )`,
  sql`create table folds (
    match_id text not null references matches on delete cascade,
    seq integer not null,
    time timestamptz not null,
    game_id text,
    clock_sec integer,
    state bytea not null,
    primary key (match_id, seq)
  )`,
  sql`create table casts (
    match_id text primary key,
    casts bytea not null,
    saved_at timestamptz not null
  )`,
  sql`create table alert_outbox (
    match_id text primary key,
    live_at timestamptz not null
  )`,
  sql`create table leadership (term integer not null)`,
  sql`insert into leadership values (0)`,
]

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await statement.execute(db)
}
