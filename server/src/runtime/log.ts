import { pino, type DestinationStream, type Logger } from 'pino'
import { SECRET_NAMES, type Settings } from './settings'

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
  const secrets = SECRET_NAMES.map((name) => settings[name])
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
