import { parseArgs } from 'node:util'
import { version } from '../../package.json'
import { startBackend } from './backend'
import { readEnvFile } from './runtime/envFile'
import { parseSettings } from './runtime/settings'
import { StartError } from './runtime/startError'

const HELP = `Usage: live-match-tracker [--help] [--version]

Follows professional Dota 2, and serves the app and its API.
Settings come from the environment, or from .env in the current folder:

  HOST, PORT           Where to listen (127.0.0.1, 3000)
  STEAM_API_KEY        Follow real games; without it, a demo tournament plays
  DATA_DIR             The embedded database's folder (./data)
  DATABASE_URL         A PostgreSQL server to use instead
  TWITCH_CLIENT_ID, TWITCH_CLIENT_SECRET
                       Find the casts of each match
  MEDIA_RESOLVER       A program that prints a channel's HLS address
  PUSH_WEBHOOK_URL     The relay that delivers alerts
  FEATURED_LEAGUE_ID   The league to feature

The package's .env.example describes these and the rest.`

/** A job that hangs must not keep a stopped backend alive. Everything stored is committed. */
const LONGEST_STOP_MS = 8000

function readFlags(): { help?: boolean; version?: boolean } {
  try {
    return parseArgs({
      options: {
        help: { type: 'boolean', short: 'h' },
        version: { type: 'boolean', short: 'v' },
      },
    }).values
  } catch (error) {
    throw new StartError(`${(error as Error).message} (see --help)`)
  }
}

async function serve(): Promise<void> {
  const settings = parseSettings({
    ...(await readEnvFile('.env')),
    ...process.env,
  })
  const { url, context, stop } = await startBackend({ settings })
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), LONGEST_STOP_MS)
      void stop().then(() => process.exit(0))
    })
  }
  const note = context.isDemo
    ? ' (a demo: set STEAM_API_KEY for real games)'
    : ''
  console.log(`Live Match Tracker is at ${url}${note}`)
}

try {
  const flags = readFlags()
  if (flags.help) console.log(HELP)
  else if (flags.version) console.log(version)
  else await serve()
} catch (error) {
  console.error(error instanceof StartError ? error.message : error)
  process.exit(1)
}
