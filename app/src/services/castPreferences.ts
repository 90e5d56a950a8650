import { LONGEST_CAST_DELAY_MS } from '@lmt/core/model/cast'
import { DEFAULT_HEIGHT } from '../functions/cast/quality'
import { readStored, writeStored } from './storage'

const KEY = 'castPreferences'
const MOST_CHANNELS = 100

export interface CastPreferences {
  maxHeight: number
  /** Each channel's offset in ms, the last synced last. */
  offsets: [channel: string, offsetMs: number][]
}

export const NO_PREFERENCES: CastPreferences = {
  maxHeight: DEFAULT_HEIGHT,
  offsets: [],
}

const isOffset = (entry: unknown): entry is [string, number] =>
  Array.isArray(entry) &&
  typeof entry[0] === 'string' &&
  typeof entry[1] === 'number' &&
  entry[1] > 0 &&
  entry[1] <= LONGEST_CAST_DELAY_MS

export async function loadCastPreferences(): Promise<CastPreferences> {
  const { maxHeight, offsets } = Object(await readStored(KEY)) as Record<
    string,
    unknown
  >
  const isHeight = Number.isInteger(maxHeight) && Number(maxHeight) > 0
  return {
    maxHeight: isHeight ? Number(maxHeight) : DEFAULT_HEIGHT,
    offsets: Array.isArray(offsets) ? offsets.filter(isOffset) : [],
  }
}

export const saveCastPreferences = (
  preferences: CastPreferences,
): Promise<void> => writeStored(KEY, preferences)

export const offsetOf = (
  { offsets }: CastPreferences,
  channel: string,
): number => new Map(offsets).get(channel) ?? 0

export function withOffset(
  preferences: CastPreferences,
  channel: string,
  offsetMs: number,
): CastPreferences {
  if (offsetOf(preferences, channel) === offsetMs) return preferences
  const offsets = preferences.offsets.filter(([name]) => name !== channel)
  if (offsetMs > 0) offsets.push([channel, offsetMs])
  return { ...preferences, offsets: offsets.slice(-MOST_CHANNELS) }
}
