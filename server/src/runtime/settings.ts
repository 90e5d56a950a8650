import { existsSync } from 'node:fs'
import { basename } from 'node:path'
import { z } from 'zod'
import { StartError } from './startError'

const FASTEST_REAL_POLL_MS = 1000
const VALVE_API_URL = 'https://api.steampowered.com'

function wholeNumber(min: number, max: number): z.ZodType<number, string> {
  const error = `must be a whole number from ${min} to ${max}`
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .pipe(z.number(error).min(min, error).max(max, error))
}

const word = z.string().regex(/^[!-~]+$/, 'must be ASCII, with no spaces')
const webUrl = z.url({
  protocol: /^https?$/,
  error: 'must be an http:// or https:// address',
})
const baseUrl = webUrl
  .regex(/^[^?#]*$/, 'must have no query or fragment')
  .transform((url) => url.replace(/\/+$/, ''))
const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const

const settingsSchema = z.object({
  HOST: word.default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//i, 'must be a postgres:// address')
    .optional(),
  STEAM_API_KEY: word.optional(),
  STEAM_API_URL: baseUrl.default(VALVE_API_URL),
  DOTA_WEB_API_URL: baseUrl.default('https://www.dota2.com/webapi'),
  TWITCH_CLIENT_ID: word.optional(),
  TWITCH_CLIENT_SECRET: word.optional(),
  TWITCH_API_URL: baseUrl.default('https://api.twitch.tv/helix'),
  TWITCH_AUTH_URL: baseUrl.default('https://id.twitch.tv/oauth2'),
  SOURCE_POLL_MS: wholeNumber(1, 600_000).default(5000),
  MEDIA_RESOLVER: z
    .string()
    // A bare name is looked up on the PATH when it is run.
    .refine(
      (path) => path === basename(path) || existsSync(path),
      'must be the path of a program, with no arguments',
    )
    .optional(),
  PUSH_WEBHOOK_URL: webUrl.optional(),
  FEATURED_LEAGUE_ID: z
    .string()
    .regex(/^\d+$/, "must be a league's number")
    .optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
})

/** The addresses of Valve and Twitch have no trailing slash. */
export type Settings = z.output<typeof settingsSchema>
export type Environment = Record<string, string | undefined>

export const SETTING_NAMES = settingsSchema.keyof().options

/** Kept out of the log, and from the programs that the backend runs. */
export const SECRET_NAMES = [
  'STEAM_API_KEY',
  'TWITCH_CLIENT_SECRET',
  'DATABASE_URL',
  'PUSH_WEBHOOK_URL',
] as const

function conflictIn(settings: Settings): string | null {
  if (
    settings.SOURCE_POLL_MS < FASTEST_REAL_POLL_MS &&
    new URL(settings.STEAM_API_URL).host === new URL(VALVE_API_URL).host
  )
    return `SOURCE_POLL_MS must be at least ${FASTEST_REAL_POLL_MS} unless STEAM_API_URL names another server than Valve's`
  if (settings.TWITCH_CLIENT_ID && !settings.TWITCH_CLIENT_SECRET)
    return 'TWITCH_CLIENT_SECRET must be set along with TWITCH_CLIENT_ID'
  if (settings.TWITCH_CLIENT_SECRET && !settings.TWITCH_CLIENT_ID)
    return 'TWITCH_CLIENT_ID must be set along with TWITCH_CLIENT_SECRET'
  return null
}

/** An empty value counts as unset. Errors never repeat a value, since it may be a secret. */
export function parseSettings(environment: Environment): Settings {
  const { data, error } = settingsSchema.safeParse(
    Object.fromEntries(
      SETTING_NAMES.map((name) => [
        name,
        environment[name]?.trim() || undefined,
      ]),
    ),
  )
  if (error) {
    const [issue] = error.issues
    throw new StartError(`${issue?.path.join()} ${issue?.message}`)
  }
  const conflict = conflictIn(data)
  if (conflict) throw new StartError(conflict)
  return data
}
