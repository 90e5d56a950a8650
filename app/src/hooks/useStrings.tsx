import type { TFunction } from 'i18next'
import { createContext, use, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

const StringsContext = createContext<TFunction | null>(null)

/** Follows the language once for the whole app: `useTranslation` runs a dozen hooks in each part that calls it. */
export function StringsProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  return <StringsContext value={useTranslation().t}>{children}</StringsContext>
}

export const useStrings = (): TFunction => use(StringsContext) as TFunction
