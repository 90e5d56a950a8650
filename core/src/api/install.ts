import { z } from 'zod'
import { TARGET_TYPES, TIME_FORMATS } from '../model/follow'
import { idSchema } from './id'

export const installHeadersSchema = z.object({
  'x-install-id': z.guid('must be a UUID'),
})

export const targetSchema = z.object({
  targetType: z.enum(TARGET_TYPES),
  targetId: idSchema('a team or league id'),
})

export const followBodySchema = targetSchema.extend({ notify: z.boolean() })

export const installBodySchema = z.object({
  pushToken: z
    .string()
    .trim()
    .max(4096)
    .regex(/^[ -~]+$/, 'must be printable ASCII')
    .nullish()
    .describe('Left out, the stored token stays. Null removes it.'),
  notificationsEnabled: z.boolean(),
  dataSaver: z.boolean(),
  timeFormat: z.enum(TIME_FORMATS),
})

const heldFollowSchema = followBodySchema.extend({
  name: z.string().describe("The team's or league's"),
  createdAt: z.iso.datetime(),
})

export const installReplySchema = z.object({
  follows: z.array(heldFollowSchema),
})

const pushSchema = z.object({
  matchId: z.string(),
  title: z.string(),
  body: z.string(),
  expiresAt: z.iso.datetime(),
})

export const demoPushesReplySchema = z.object({ pushes: z.array(pushSchema) })

export type FollowBody = z.infer<typeof followBodySchema>
export type InstallBody = z.infer<typeof installBodySchema>
export type HeldFollow = z.infer<typeof heldFollowSchema>
export type InstallReply = z.infer<typeof installReplySchema>
export type Push = z.infer<typeof pushSchema>
export type DemoPushesReply = z.infer<typeof demoPushesReplySchema>
