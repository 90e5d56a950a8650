import { cursorOf } from '@lmt/core/feed/fold'
import {
  castsShape,
  liveListShape,
  mirrorMessage,
  updateMessage,
} from '@lmt/core/feed/messages'
import { emptyMirror, updateMirror } from '@lmt/core/feed/mirror'
import type { Cast } from '@lmt/core/model/cast'
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest'
import { Story } from '../store/story'
import { serveStore, type Served } from './serve'

const cast = (
  channel: string,
  viewers: number,
  matchedBy: Cast['matchedBy'] = 'teams',
): Cast => ({
  channel,
  viewers,
  matchedBy,
  language: 'en',
  media: 'none',
})

let api: Served
beforeAll(async () => {
  api = await serveStore()
  return api.close
})

async function liveStory(polls = 3) {
  const story = new Story().startGame().play(polls)
  await api.save(story)
  return story
}
const poll = (story: Story, after = '', casts = '') =>
  api.lean(
    updateMessage,
    `/matches/${story.id}/feed?after=${after}&casts=${casts}`,
  )

describe("a match's feed", () => {
  it('opens with a fresh copy, and then sends only what is new', async () => {
    const story = await liveStory()
    expect(await poll(story)).toMatchObject({
      base: story.state,
      revisions: [],
    })
    const cursor = cursorOf(story.state)
    expect(await poll(story, cursor)).toMatchObject({
      base: null,
      revisions: [],
    })
    await api.save(story.play(2))
    expect(await poll(story, cursor)).toMatchObject({
      base: null,
      revisions: story.revisions.slice(-2).map(({ bytes }) => bytes),
    })
  })

  it('sends a fresh copy when that is smaller than the revisions', async () => {
    const story = await liveStory()
    const cursor = cursorOf(story.state)
    await api.save(story.play(15))
    expect((await poll(story, cursor)).base).toEqual(story.state)
    const recent = cursorOf(story.revisions.at(-6)!.state)
    expect((await poll(story, recent)).revisions).toHaveLength(5)
  })

  it('sends a fresh copy for a cursor from the future, another database or another format', async () => {
    const story = await liveStory()
    const { seq, time } = story.state
    for (const cursor of [
      cursorOf({ seq: seq + 1, time: time + 5000 }),
      cursorOf({ seq, time: time + 1 }),
      cursorOf({ seq: seq - 1, time: 1 }),
      `9${cursorOf(story.state)}`,
      '%00junk',
    ])
      expect((await poll(story, cursor)).base).toEqual(story.state)
  })

  it('carries changes of the casts', async () => {
    const story = await liveStory()
    let mirror = emptyMirror(castsShape)
    for (const casts of [[cast('a', 5)], [cast('b', 9), cast('a', 6)], []]) {
      await api.store.saveCasts(new Map([[story.id, casts]]))
      const update = (await poll(story, '', mirror.tag)).casts
      expect(update?.isWhole).toBe(mirror.tag === '')
      mirror = updateMirror(castsShape, mirror, update)
      expect(mirror.value).toEqual(casts)
      expect((await poll(story, '', mirror.tag)).casts).toBeNull()
    }
  })

  it('is answered while the database is busy, as are the plain routes', async () => {
    const story = await liveStory()
    const paths = [
      '/live',
      '/live/feed',
      `/matches/${story.id}`,
      `/matches/${story.id}/feed?after=x`,
      `/games/${story.gameId}`,
    ]
    // The transaction holds the embedded database's one connection.
    await api.store.db.transaction().execute(async () => {
      for (const path of paths) expect((await api.get(path)).status).toBe(200)
    })
  })
})

describe('the Live list', () => {
  it('case 22: counts spectators and the casts that name both teams, most watched first', async () => {
    const [quiet, busy, scheduled] = [
      await liveStory(),
      await liveStory(),
      new Story(),
    ]
    await api.save(scheduled)
    await api.store.saveCasts(
      new Map([
        [busy.id, [cast('a', 500)]],
        [quiet.id, [cast('b', 1), cast('a', 500, 'league')]],
      ]),
    )
    const { matches } = await api.json<{ matches: { id: string }[] }>('/live')
    expect(matches.slice(0, 2)).toMatchObject([
      { id: busy.id, viewers: 510, streamIds: ['a'] },
      { id: quiet.id, viewers: 11, streamIds: ['b', 'a'] },
    ])
    expect(matches.map(({ id }) => id)).not.toContain(scheduled.id)
  })

  it('is patched from any recent version, by a tag that every backend knows', async () => {
    const [one, other] = [await serveStore(), await serveStore()]
    onTestFinished(
      async () => void (await Promise.all([one.close(), other.close()])),
    )
    const story = new Story().startGame()
    let mirror = emptyMirror(liveListShape)
    for (const asked of [one, other, one]) {
      for (let polls = 0; polls < 3; polls++) {
        const matches = [story.play(1).change()]
        await Promise.all([one.commit({ matches }), other.commit({ matches })])
      }
      const update = await asked.lean(
        mirrorMessage,
        `/live/feed?tag=${mirror.tag}`,
      )
      expect(update?.isWhole).toBe(mirror.tag === '')
      mirror = updateMirror(liveListShape, mirror, update)
      expect(mirror.value.matches).toEqual([
        { series: story.state.series, viewers: 10 },
      ])
    }
    expect(
      await other.lean(mirrorMessage, `/live/feed?tag=${mirror.tag}`),
    ).toBeNull()
    expect(
      (await other.lean(mirrorMessage, '/live/feed?tag=unknown'))?.isWhole,
    ).toBe(true)
  })
})
