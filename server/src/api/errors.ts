import { STATUS_CODES } from 'node:http'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import type { Logger } from 'pino'
import { UNCACHED } from './cacheControl'

function causeOf({
  message,
  validation,
  validationContext,
}: FastifyError): string {
  if (!validation) return message
  return validation
    .map((issue) => {
      const field = issue.instancePath.slice(1) || validationContext
      return `${field}: ${issue.message}`
    })
    .join('; ')
}

/** An error that names its own status is meant for the client. Any other is only for the log. */
export const errorSender =
  (log: Logger) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const { statusCode = 500 } = error
    const isFault = statusCode === 500
    if (isFault) {
      const route = request.routeOptions.url
      log.error({ err: error, route }, 'A request failed')
    }
    reply
      .code(statusCode)
      .header('Cache-Control', UNCACHED)
      .type('application/json')
      .send({
        statusCode,
        error: STATUS_CODES[statusCode],
        message: isFault ? "The cause is in the server's log" : causeOf(error),
      })
  }
