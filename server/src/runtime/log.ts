import { pino, type DestinationStream, type Logger } from 'pino'
import type { Settings } from './settings'

/** Database errors quote the row at fault in other fields, and a row may hold a push token. */
const errorFields = ({ name, message, stack }: Error): object => ({
  name,
  message,
  stack,
})

/** JSON lines. A secret setting is blanked wherever it turns up, such as in a quoted address. */
export function createLog(
  settings: Settings,
  destination?: DestinationStream,
): Logger {
  const secrets = [
    settings.STEAM_API_KEY,
    settings.TWITCH_CLIENT_SECRET,
    settings.DATABASE_URL,
    settings.PUSH_WEBHOOK_URL,
  ]
    // A stand-in's key may be a plain short word, which must not be cut out of every line.
    .filter((secret): secret is string => (secret?.length ?? 0) >= 12)
  return pino(
    {
      level: settings.LOG_LEVEL,
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: errorFields },
      hooks: {
        streamWrite: (line) =>
          secrets.reduce((text, secret) => text.replaceAll(secret, '…'), line),
      },
    },
    destination,
  )
}
