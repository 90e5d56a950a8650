import { DAY_MS } from '@lmt/core/time'
import { expect, test } from 'vitest'
import { trackLeagues, trackTeams } from '../../../src/tracker/series/tracker'
import { A, B, frame, League, LEAGUE, node, START } from '../../support/league'

const foxes = {
  id: A,
  name: 'Copper Foxes',
  tag: 'FOX',
  region: '',
  logoSource: '',
}

test('a league and teams that are not known yet get plain names, filled in later', () => {
  const league = new League().poll(frame(1))
  expect(league.match).toMatchObject({
    league: { name: 'League 7' },
    teamA: { name: 'Squad 11', tag: '' },
  })
  league.apply((tracker, tick) => trackLeagues(tracker, [LEAGUE], tick))
  league.apply((tracker, tick) => trackTeams(tracker, [foxes], tick))
  expect(league.match).toMatchObject({
    league: { name: LEAGUE.name },
    teamA: { name: foxes.name, tag: 'FOX' },
  })
})

test('a team that the schedule does not name takes its name from its game', () => {
  const league = new League().schedule([node()])
  expect(league.match.teamB?.name).toBe(`Team ${B}`)
  expect(league.poll(frame(1)).match.teamB?.name).toBe(`Squad ${B}`)
})

test("a team's own page outranks every mention, but its blanks erase nothing", () => {
  const mention = {
    teams: [{ ...foxes, name: 'Foxes', logoSource: 'https://logo.test/1.png' }],
  }
  const league = new League().schedule([node()], mention)
  league.apply((tracker, tick) => trackTeams(tracker, [foxes], tick))
  league.schedule([node()], mention).poll(frame(1))
  expect(league.match.teamA).toMatchObject({
    name: foxes.name,
    logoUrl: expect.stringContaining('/logo'),
  })
})

test('of the league list, only active leagues and those in play are stored', () => {
  const dormant = {
    ...LEAGUE,
    endsAt: START - 90 * DAY_MS,
    lastActiveAt: START - 90 * DAY_MS,
  }
  const list = [dormant, { ...dormant, id: '8' }, { ...LEAGUE, id: '9' }]
  const league = new League()
    .apply((tracker, tick) => trackLeagues(tracker, list, tick))
    .poll(frame(1))
  expect([...league.store.leagues.keys()]).toEqual(['9', '7'])
  expect(league.match.league.name).toBe(LEAGUE.name)
})
