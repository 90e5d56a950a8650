import { useSyncExternalStore } from 'react'
import { BY_TEAM, sortAfterTap, type Sort } from '../functions/scoreboardSort'
import { createSignal } from '../services/signal'

/** Outside any screen, so that it lasts across matches until the app is closed. */
const chosen = createSignal(BY_TEAM)

export const tapColumn = (column: Sort['column']): void =>
  chosen.set(sortAfterTap(chosen.get(), column))

export const useScoreboardSort = (): Sort =>
  useSyncExternalStore(chosen.subscribe, chosen.get)
