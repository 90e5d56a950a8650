// The ways in which a title can write a name, each without spaces or punctuation.
import type { League, Team } from '@lmt/core/model/series'
import { nameWords } from './words'

const FILLER = /\b(team|e ?sports?|gaming)\b/g
/** A lone letter, or what stands between two names, names nobody. */
const TOO_COMMON = /^([a-z0-9]?|vs)$/

const joined = (text: string): string => nameWords(text).join('')
const distinct = (texts: string[]): string[] =>
  [...new Set(texts.map(joined))].filter((text) => !TOO_COMMON.test(text))

export function teamSpellings({ name, tag }: Team): string[] {
  const spaced = nameWords(name).join(' ')
  return distinct([spaced, spaced.replace(FILLER, ''), tag])
}

export function leagueSpellings({ name }: League): string[] {
  const spaced = nameWords(name).join(' ')
  return distinct([
    spaced,
    spaced.replace(/\bseason ?(?=\d)/g, 's'),
    spaced.replace(/\bs(?=\d)/g, 'season'),
  ])
}

export const RERUN_SPELLINGS = distinct([
  'rerun',
  'reruns',
  'rebroadcast',
  'replay',
  'повтор',
  'реран',
  'reprise',
  'repetición',
  'rediffusion',
  'Wiederholung',
  'powtórka',
  '重播',
  '录播',
  '回放',
  '再放送',
  '재방송',
])
