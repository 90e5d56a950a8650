import { idSchema } from '@lmt/core/api/id'
import { z } from 'zod'
import type { Store } from '../../store/store'
import type { Polls } from '../polls/polls'

export interface RouteOptions {
  store: Store
  polls: Polls
  isDemo: boolean
}

export const matchParams = z.object({ id: idSchema('a match id') })

export const gameParams = z.object({ id: idSchema('a game id') })

/** A cursor or tag. One that we don't know is no error: it gets a fresh copy. */
export const token = z.string().max(100).default('')

export const wholeNumber = (
  unit: string,
  digits: number,
): z.ZodType<number, string> =>
  z
    .string()
    .regex(
      new RegExp(`^\\d{1,${digits}}$`),
      `must be a whole number of ${unit}, from 0, of at most ${digits} digits`,
    )
    .transform(Number)

export const leanResponse = (message: string): Record<200, object> => ({
  200: {
    description: `A format byte, then ${message}`,
    content: {
      'application/octet-stream': {
        schema: z.string().meta({ format: 'binary' }),
      },
    },
  },
})
