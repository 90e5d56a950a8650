// Keeps the latest replies on the phone, so that a cold start has something to show offline.
import { FORMAT_VERSION } from '@lmt/core/feed/format'
import { startTape } from '@lmt/core/feed/tape'
import type { MatchState } from '@lmt/core/model/match'
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Query, QueryKey } from '@tanstack/react-query'
import sortBy from 'lodash/sortBy'
import throttle from 'lodash/throttle'
import { AppState } from 'react-native'
import type { MatchFeed } from './feeds'
import { queryClient } from './queries'

const PREFIX = 'cache:'
const MAX_ENTRIES = 60
/** Well under the smallest platform quota, which the follows share. */
const MAX_CHARACTERS = 1_000_000
/** Long enough for a reply to reach the screen first. */
const SAVE_AFTER_MS = 1000

interface Entry {
  format: number
  key: QueryKey
  savedAt: number
  data: unknown
}

type StoredFeed = Omit<MatchFeed, 'tape'> & { head: MatchState }

/** The size of each stored entry, oldest first. */
const sizes = new Map<string, number>()
const unsaved = new Set<Query>()

/** Of a match, only the newest state is kept: its history is the server's. */
function storedForm(key: QueryKey, data: unknown): unknown {
  if (key[0] !== 'match') return data
  const { tape, casts } = data as MatchFeed
  return { head: tape.head, casts } satisfies StoredFeed
}

function heldForm(key: QueryKey, data: unknown): unknown {
  if (key[0] !== 'match') return data
  const { head, casts } = data as StoredFeed
  return { tape: startTape(head), casts } satisfies MatchFeed
}

function evict(): string[] {
  const evicted: string[] = []
  let total = [...sizes.values()].reduce((sum, size) => sum + size, 0)
  for (const [name, size] of sizes) {
    if (sizes.size <= MAX_ENTRIES && total <= MAX_CHARACTERS) break
    sizes.delete(name)
    total -= size
    evicted.push(name)
  }
  return evicted
}

async function save(): Promise<void> {
  const pairs = [...unsaved].map(
    ({ queryKey: key, queryHash, state }): [string, string] => {
      const entry: Entry = {
        format: FORMAT_VERSION,
        key,
        savedAt: state.dataUpdatedAt,
        data: storedForm(key, state.data),
      }
      return [PREFIX + queryHash, JSON.stringify(entry)]
    },
  )
  unsaved.clear()
  for (const [name, text] of pairs) {
    sizes.delete(name)
    sizes.set(name, text.length)
  }
  await forget(evict())
  const kept = pairs.filter(([name]) => sizes.has(name))
  if (kept.length > 0) await AsyncStorage.multiSet(kept)
}

// A reply that could not be saved is only fetched again.
const saveSoon = throttle(() => save().catch(() => {}), SAVE_AFTER_MS, {
  leading: false,
})

async function forget(names: string[]): Promise<void> {
  if (names.length > 0) await AsyncStorage.multiRemove(names)
}

const storedNames = async (): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(PREFIX))

/** The time that the entry was saved, or null if it is damaged or of another format. */
function restoreEntry(text: string): number | null {
  try {
    const { format, key, savedAt, data } = JSON.parse(text) as Entry
    if (
      format !== FORMAT_VERSION ||
      !Array.isArray(key) ||
      !Number.isFinite(savedAt)
    )
      return null
    queryClient.setQueryData(key, heldForm(key, data), { updatedAt: savedAt })
    return savedAt
  } catch {
    return null
  }
}

export async function restoreCache(): Promise<void> {
  const names = await storedNames()
  const entries = (
    names.length > 0 ? await AsyncStorage.multiGet(names) : []
  ).map(([name, text]) => ({
    name,
    size: text?.length ?? 0,
    savedAt: restoreEntry(text ?? ''),
  }))
  for (const { name, size, savedAt } of sortBy(entries, 'savedAt')) {
    if (savedAt !== null) sizes.set(name, size)
  }
  await forget(names.filter((name) => !sizes.has(name)))
}

/** Saves every reply from now on, but for queries marked `meta: { transient: true }`. */
export function keepCacheSaved(): void {
  queryClient.getQueryCache().subscribe((event) => {
    if (
      event.type !== 'updated' ||
      event.action.type !== 'success' ||
      event.query.meta?.transient
    )
      return
    unsaved.add(event.query as Query)
    void saveSoon()
  })
  AppState.addEventListener('change', () => void saveSoon.flush())
}

export async function clearCache(): Promise<void> {
  queryClient.clear()
  unsaved.clear()
  sizes.clear()
  await forget(await storedNames())
}
