import { z } from 'zod'
import { CAST_MATCHES } from '../model/cast'

const streamSchema = z.object({
  id: z.string(),
  matchId: z.string(),
  channel: z.string().describe("The channel's login"),
  language: z.string(),
  viewers: z.int(),
  isLive: z.boolean(),
  matchedBy: z.enum(CAST_MATCHES),
  pageUrl: z.string(),
  videoUrl: z
    .string()
    .optional()
    .describe('An HLS playlist on this backend. `?maxHeight=360` caps it.'),
  audioUrl: z.string().optional(),
})

export const streamsReplySchema = z.object({ streams: z.array(streamSchema) })

export const castOfferSchema = z.object({
  videos: z
    .array(z.object({ height: z.int(), kbps: z.int() }))
    .describe('Lowest first. The height is 0 where the cast does not give it.'),
  audioKbps: z.int().nullable().describe('Null with no audio rendition'),
})

export type StreamView = z.infer<typeof streamSchema>
export type CastOffer = z.infer<typeof castOfferSchema>
