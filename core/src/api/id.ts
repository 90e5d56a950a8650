import { z } from 'zod'

/** Any id that a request names. `kind` completes its error, as in "a match id". */
export const idSchema = (kind: string): z.ZodString =>
  z.string().regex(/^[\w-]{1,64}$/, `must be ${kind}`)
