import { HOUR_MS, MINUTE_MS } from '@lmt/core/time'
import { expect, test } from 'vitest'
import { A, frame, League, node, playedNode, START } from '../../support/league'

const scheduled = () => new League().schedule([node()]).poll()

test.each<[string, () => League]>([
  ['a scheduled match shows in the feed', () => scheduled().poll(frame(1))],
  [
    'the schedule says it has started',
    () => scheduled().schedule([playedNode({})]),
  ],
  [
    'both say so',
    () =>
      scheduled()
        .schedule([playedNode({})])
        .poll(frame(1))
        .schedule([playedNode({})]),
  ],
  [
    'an awaited game shows late in a feed that was answering',
    () => scheduled().poll(frame(1, { clock: 1200 })),
  ],
  [
    'an awaited series first shows in game 2',
    () => scheduled().poll(frame(2, { wins: [1, 0] })),
  ],
  [
    'the schedule starts an awaited series only with its first result',
    () => scheduled().schedule([playedNode({ 1: A })]),
  ],
  [
    'an unscheduled series is seen before minute 10',
    () => new League().poll(frame(1, { clock: 599 })),
  ],
  [
    'a node is first seen just after its start',
    () => new League().outage(5 * MINUTE_MS).schedule([playedNode({})]),
  ],
])('one alert when %s', (_, play) => {
  const league = play()
  expect(league.store.alerts).toEqual([league.match.id])
})

test.each<[string, () => League]>([
  ['a match that is only scheduled', scheduled],
  [
    'an unscheduled series seen at minute 10',
    () => new League().poll().poll(frame(1, { clock: 600 })),
  ],
  [
    'an unscheduled series first seen in game 2',
    () => new League().poll().poll(frame(2, { wins: [1, 0] })),
  ],
  [
    'a game found far along after an outage',
    () =>
      scheduled()
        .outage(HOUR_MS)
        .poll(frame(1, { clock: 2000 })),
  ],
  [
    'a node found started after an outage',
    () =>
      scheduled()
        .outage(HOUR_MS)
        .schedule([playedNode({})]),
  ],
  [
    'a node first seen an hour after its start',
    () =>
      new League().schedule([playedNode({}, { scheduledAt: START - HOUR_MS })]),
  ],
  [
    'a match that is already over',
    () => scheduled().schedule([playedNode({ 1: A, 2: A })]),
  ],
  [
    'a started node that has no teams',
    () => new League().schedule([playedNode({}, { teamIds: [A, null] })]),
  ],
])('no alert for %s', (_, play) => {
  const { store } = play()
  expect([store.series.length, store.alerts]).toEqual([1, []])
})
