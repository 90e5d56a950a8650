import { monogram } from './teamNames'

test.each([
  ['BoomBoys', 'bb', 'BB'],
  ['Team Spirit', 'TSpirit', 'SP'],
  ['Natus Vincere', '', 'NV'],
  ['The Team', '', 'TT'],
  ['龙虎双鞭', '', '龙虎'],
  ['🔥🔥🔥', '', '🔥🔥'],
])('the monogram of %s (%s) is %s', (name, tag, letters) => {
  expect(monogram({ name, tag })).toBe(letters)
})
