import { castOfferSchema } from '@lmt/core/api/streams'
import type { FastifyReply } from 'fastify'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import createError from 'http-errors'
import { z } from 'zod'
import { publicFor } from '../../api/cacheControl'
import type { OnAir } from '../../runtime/context'
import { FILE_LIFE_SEC, type Relay } from '.'

const CONTENT_TYPES: Record<string, string> = {
  ts: 'video/mp2t',
  m4s: 'video/mp4',
  mp4: 'video/mp4',
  m4a: 'audio/mp4',
  aac: 'audio/aac',
  mp3: 'audio/mpeg',
}

const name = z.string().regex(/^\w{1,64}$/, 'must be letters, digits or _')
const castParams = z.object({ channel: name.toLowerCase() })
const renditionParams = castParams.extend({ rendition: name })
const fileParams = renditionParams.extend({
  file: z.string().regex(/^\w{1,20}\.\w{2,3}$/, 'must be a playlist entry'),
})
const videoQuery = z.object({
  maxHeight: z.coerce.number().int().positive().optional(),
})

const sendPlaylist = (reply: FastifyReply, text: string): FastifyReply =>
  reply
    .type('application/vnd.apple.mpegurl')
    .header('Cache-Control', publicFor(1))
    .send(text)

export const mediaRoutes =
  (relay: Relay, onAir: OnAir): FastifyPluginAsyncZod =>
  async (app) => {
    app.addHook<{ Params: z.infer<typeof castParams> }>(
      'preHandler',
      async ({ params }) => {
        const isListed = [...onAir.casts().values()].some((casts) =>
          casts.some(({ channel }) => channel === params.channel),
        )
        if (!isListed)
          throw createError(404, `${params.channel} is not casting a match`)
      },
    )

    app.get(
      '/media/:channel',
      {
        schema: {
          summary: 'Resolves a cast, and lists the qualities that it offers',
          params: castParams,
          response: { 200: castOfferSchema },
        },
      },
      async ({ params }, reply) => {
        const offer = await relay.offer(params.channel)
        reply.header('Cache-Control', publicFor(1))
        return offer
      },
    )

    app.get(
      '/media/:channel/video.m3u8',
      {
        schema: {
          summary: "A cast's master playlist",
          params: castParams,
          querystring: videoQuery,
        },
      },
      async ({ params, query: { maxHeight = Infinity } }, reply) =>
        sendPlaylist(reply, await relay.videoMaster(params.channel, maxHeight)),
    )

    app.get(
      '/media/:channel/audio.m3u8',
      {
        schema: {
          summary: "A master playlist with only a cast's audio",
          params: castParams,
        },
      },
      async ({ params }, reply) =>
        sendPlaylist(reply, await relay.audioMaster(params.channel)),
    )

    app.get(
      '/media/:channel/:rendition/index.m3u8',
      { schema: { hide: true, params: renditionParams } },
      async ({ params: { channel, rendition } }, reply) =>
        sendPlaylist(reply, await relay.playlist(channel, rendition)),
    )

    app.get(
      '/media/:channel/:rendition/:file',
      { schema: { hide: true, params: fileParams } },
      async ({ params }, reply) => {
        const { bytes, hash } = await relay.file(params)
        const extension = params.file.split('.')[1] ?? ''
        return reply
          .type(CONTENT_TYPES[extension] ?? 'application/octet-stream')
          .header('Cache-Control', publicFor(FILE_LIFE_SEC))
          .header('ETag', `"${hash}"`)
          .send(bytes)
      },
    )
  }
