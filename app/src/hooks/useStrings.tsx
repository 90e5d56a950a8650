import type { i18n, ParseKeys, TFunction, TOptions } from 'i18next'
import memoize from 'lodash/memoize'
import { createContext, use, useMemo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

const StringsContext = createContext<TFunction | null>(null)

/** Looks each string up once, and after that only fills in its values. */
function remembering(t: TFunction, { services, language }: i18n): TFunction {
  const template = memoize((key: ParseKeys) =>
    t(key, { skipInterpolation: true }),
  )
  return ((key: ParseKeys, values?: TOptions) =>
    values
      ? services.interpolator.interpolate(template(key), values, language, {})
      : template(key)) as TFunction
}

/** Follows the language once for the whole app: `useTranslation` runs a dozen hooks in each part that calls it. */
export function StringsProvider({
  children,
}: {
  children: ReactNode
}): ReactNode {
  const { t, i18n } = useTranslation()
  const strings = useMemo(() => remembering(t, i18n), [t, i18n])
  return <StringsContext value={strings}>{children}</StringsContext>
}

export const useStrings = (): TFunction => use(StringsContext) as TFunction
