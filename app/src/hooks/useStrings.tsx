import type { ParseKeys, TFunction, TOptions } from 'i18next'
import memoize from 'lodash/memoize'
import { createContext, use, useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

const StringsContext = createContext<TFunction | null>(null)

/** A string with nothing to fill in is looked up once. */
function remembering(t: TFunction): TFunction {
  const plain = memoize((key: ParseKeys) => t(key))
  return ((key: ParseKeys, values?: TOptions) =>
    values ? t(key, values) : plain(key)) as TFunction
}

/** Follows the language once for the whole app: `useTranslation` runs a dozen hooks in each part that calls it. */
export function StringsProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const { t } = useTranslation()
  const strings = useMemo(() => remembering(t), [t])
  return <StringsContext value={strings}>{children}</StringsContext>
}

export const useStrings = (): TFunction => use(StringsContext) as TFunction
