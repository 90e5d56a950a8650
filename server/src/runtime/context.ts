import type { MatchView } from '@lmt/core/api/matches'
import type { Cast } from '@lmt/core/model/cast'
import type { League, Series } from '@lmt/core/model/series'
import type { FastifyPluginAsync } from 'fastify'
import type { Kysely } from 'kysely'
import type { Logger } from 'pino'
import type { Registry } from 'prom-client'
import type { Settings } from './settings'

/** What is on now, from memory, the same on every backend of a group. */
export interface OnAir {
  /** Matches that are live or that ended after `endedAfter`. */
  series(endedAfter: number): Series[]
  featured(): League | null
  /** The JSON form of any match, with today's viewers, casts and featured flag. */
  view(series: Series): MatchView
  /** By match id. */
  casts(): ReadonlyMap<string, Cast[]>
  /** Replaces every match's casts, on every backend. */
  saveCasts(casts: Map<string, Cast[]>): Promise<void>
}

/** Each outside source's state, for `/health`. Reasons must hold no secret. */
export interface Health {
  succeeded(source: string): void
  failed(source: string, reason: string): void
}

/** What the backend hands to each of its features. */
export interface Context {
  settings: Settings
  /** Whether matches come from the demo or a script, not from Valve. */
  isDemo: boolean
  db: Kysely<object>
  onAir: OnAir
  health: Health
  log: Logger
  metrics: Registry
}

/** The jobs resolve once their signal has aborted and they have stopped. */
export interface Feature {
  routes?: FastifyPluginAsync
  /** Runs on every backend of a group. */
  serve?(signal: AbortSignal): Promise<void>
  /** Runs on one backend of a group at a time. */
  lead?(signal: AbortSignal): Promise<void>
}
