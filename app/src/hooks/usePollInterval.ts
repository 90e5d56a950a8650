import { useSettings } from './useSettings'

const INTERVALS_MS = {
  list: { usual: 15_000, dataSaver: 30_000 },
  match: { usual: 5000, dataSaver: 15_000 },
}

export function usePollInterval(kind: keyof typeof INTERVALS_MS): number {
  return INTERVALS_MS[kind][useSettings().dataSaver ? 'dataSaver' : 'usual']
}
