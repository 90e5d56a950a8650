import { seriesShape } from '@lmt/core/feed/format'
import type { Series } from '@lmt/core/model/series'
import type { LiveStream } from '../../src/sources/streamSource'

type Named = { name: string; tag?: string }

const team = ({ name, tag = '' }: Named) => ({
  id: name,
  name,
  tag,
  logoUrl: null,
  region: '',
})

export const pairing = (
  id: string,
  teamA: Named,
  teamB: Named,
  league = 'Harbour Cup',
): Series => ({
  ...seriesShape.empty,
  id,
  status: 'live',
  teamA: team(teamA),
  teamB: team(teamB),
  league: { ...seriesShape.empty.league, id: league, name: league },
})

export const stream = (
  title: string,
  fields: Partial<LiveStream> = {},
): LiveStream => ({
  channel: 'caster',
  title,
  tags: [],
  language: 'en',
  viewers: 10,
  ...fields,
})
