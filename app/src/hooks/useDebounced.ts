import debounce from 'lodash/debounce'
import { useEffect, useMemo, useState } from 'react'

/** The value, once it has held still for `waitMs`. */
export function useDebounced(value: string, waitMs: number): string {
  const [settled, setSettled] = useState(value)
  const settle = useMemo(() => debounce(setSettled, waitMs), [waitMs])
  useEffect(() => {
    settle(value)
    return settle.cancel
  }, [settle, value])
  return settled
}
