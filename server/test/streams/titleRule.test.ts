import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { matchTitles } from '../../src/streams/detect/titleRule'
import { describeWithFeeds, FEEDS_DIR } from '../support/feeds'
import { pairing, stream } from './fixtures'

const verdict = (match, title, fields?) =>
  matchTitles([stream(title, fields)], [match]).get(match.id)![0]?.matchedBy

const otters = { name: 'Team Otter', tag: 'OTR' }
const herons = { name: 'Heron Esports', tag: 'HRN' }
const match = pairing('m', otters, herons, 'Harbour Cup Season 3')

describeWithFeeds('the labelled titles', () => {
  test('are all listed as their labels say', () => {
    const { groups } = JSON.parse(
      readFileSync(join(FEEDS_DIR, 'titles.json'), 'utf8'),
    )
    for (const { teamA, teamB, league, ...labelled } of groups) {
      const judged = (titles, as) =>
        titles.filter(
          (title) => verdict(pairing('m', teamA, teamB, league), title) === as,
        )
      const { matchedByTeams, matchedByLeague, notListed } = labelled
      expect(judged(matchedByTeams, 'teams')).toEqual(matchedByTeams)
      expect(judged(matchedByLeague, 'league')).toEqual(matchedByLeague)
      expect(judged(notListed, undefined)).toEqual(notListed)
    }
  })
})

describe('the title rule', () => {
  test.each([
    ['otter vs HERON', 'teams'],
    ['!!!Otter vs Heron!!!', 'teams'],
    ['GG!Otter—Hérón', 'teams'],
    ['\uFEFF OTR\tv\r\nHRN', 'teams'],
    ['OTRпротивHRN', 'teams'],
    ['OTRvsHRN', 'teams'],
    ['harbour cup s3', 'league'],
    ['Harbour Cup Season3: OTR vs somebody', 'league'],
    ['Harbour Cup Season 30', undefined],
    ['otters and herons', undefined],
    ['Otter scrims !heron @hrn', undefined],
    ['Re-run: Otter vs Heron', undefined],
    ['【重播】Otter vs Heron', undefined],
  ])('%j is %s', (title, expected) => {
    expect(verdict(match, title)).toBe(expected)
  })

  test('a rerun can be told by its tag alone', () => {
    expect(verdict(match, 'OTR vs HRN', { tags: ['Rerun'] })).toBeUndefined()
  })

  test('one name does not stand for both teams', () => {
    const derby = pairing('m', otters, { name: 'Otter Academy' })
    expect(verdict(derby, 'Otter Academy bootcamp')).toBeUndefined()
    expect(verdict(derby, 'Otter vs Otter Academy')).toBe('teams')
  })

  test("a sponsor in the league's name is not its team", () => {
    const sponsored = pairing('m', otters, herons, 'Otter Invitational')
    expect(verdict(sponsored, 'Otter Invitational: HRN vs X')).toBe('league')
  })

  test('names in a script without spaces are found inside a sentence', () => {
    const eastern = pairing('m', { name: '青龙' }, { name: '白虎' })
    expect(verdict(eastern, '今晚青龙对阵白虎战队')).toBe('teams')
  })

  test('names with no letters, and unknown teams, match nothing', () => {
    const blank = pairing('m', { name: '???' }, { name: 'Team' }, '—')
    expect(verdict(blank, '??? vs — any title')).toBeUndefined()
    expect(verdict({ ...match, teamB: null }, 'Otter vs TBD')).toBeUndefined()
  })

  test('any text around both names leaves a cast listed', () => {
    const noise = fc.string({ unit: 'binary', maxLength: 70 })
    fc.assert(
      fc.property(noise, noise, (before, after) => {
        expect(verdict(match, `${before} OTR vs HRN ${after}`)).toBe('teams')
      }),
    )
  })
})
