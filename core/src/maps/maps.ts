import findLast from 'lodash/findLast'
import { mapFiles } from '../catalogue/generated/maps'
import { patchDates } from '../catalogue/generated/patches'
import type { MapFile } from './mapFile'

export interface GameMap extends MapFile {
  version: string
}

const firstPlayedAt = ({ patches }: MapFile): number =>
  Math.min(...patches.map((patch) => patchDates[patch] ?? Infinity))

/** Oldest first. */
const MAPS = Object.entries(mapFiles)
  .map(([version, file]) => ({ ...file, version }))
  .sort((a, b) => firstPlayedAt(a) - firstPlayedAt(b)) as [
  GameMap,
  ...GameMap[],
]

/** An app that is older than the game's map draws the newest one that it has. */
export const mapOf = (version: string): GameMap =>
  MAPS.find((map) => map.version === version) ?? (MAPS.at(-1) as GameMap)

export const mapVersionAt = (time: number): string =>
  (findLast(MAPS, (map) => firstPlayedAt(map) <= time) ?? MAPS[0]).version
