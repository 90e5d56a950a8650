import type { Cast } from '@lmt/core/model/cast'
import type { Series } from '@lmt/core/model/series'
import partition from 'lodash/partition'
import sortBy from 'lodash/sortBy'
import uniqBy from 'lodash/uniqBy'
import type { LiveStream } from '../../sources/streamSource'
import { matchTitles, type Found } from './titleRule'

/** A championship's name is in hundreds of titles, and every listed cast rides on each poll. */
export const MOST_LEAGUE_CASTS = 20

interface Listing {
  matches: Series[]
  streams: LiveStream[]
  before: ReadonlyMap<string, Cast[]>
  mediaOf(channel: string): Cast['media']
}

/** Casts keep their places, so rows hold still and the cap never cuts off one being watched. */
function arrange(found: Found[], before: Cast[]): Found[] {
  const places = new Map(before.map(({ channel }, place) => [channel, place]))
  const [byTeams, byLeague] = partition(
    sortBy(
      found,
      ({ stream }) => places.get(stream.channel) ?? places.size,
      ({ stream }) => -stream.viewers,
    ),
    ({ matchedBy }) => matchedBy === 'teams',
  )
  return [...byTeams, ...byLeague.slice(0, MOST_LEAGUE_CASTS)]
}

/** Each match's casts. A match with none is left out. */
export function listCasts({
  matches,
  streams,
  before,
  mediaOf,
}: Listing): Map<string, Cast[]> {
  const titled = matchTitles(streams, matches)
  const live = new Map(streams.map((stream) => [stream.channel, stream]))
  const casts = new Map<string, Cast[]>()
  for (const { id, status } of matches) {
    const earlier = before.get(id) ?? []
    // After the end a title moves on to the next pairing, while a delayed fan still watches.
    const kept = (status === 'live' ? [] : earlier).flatMap(
      ({ channel, matchedBy }) => {
        const stream = live.get(channel)
        return stream ? [{ stream, matchedBy }] : []
      },
    )
    const found = uniqBy(
      [...kept, ...(titled.get(id) ?? [])],
      ({ stream }) => stream.channel,
    )
    if (found.length === 0) continue
    casts.set(
      id,
      arrange(found, earlier).map(({ stream, matchedBy }) => ({
        channel: stream.channel,
        language: stream.language,
        viewers: stream.viewers,
        matchedBy,
        media: mediaOf(stream.channel),
      })),
    )
  }
  return casts
}

export const listedChannels = (
  casts: ReadonlyMap<string, Cast[]>,
): Set<string> =>
  new Set([...casts.values()].flat().map(({ channel }) => channel))
