import debounce from 'lodash/debounce'
import { useEffect, useMemo, useState } from 'react'

/** The value, once it has held still for `waitMs`. */
export function useDebounced<Value extends string | number>(
  value: Value,
  waitMs: number,
): Value {
  const [settled, setSettled] = useState(value)
  const settle = useMemo(() => debounce(setSettled, waitMs), [waitMs])
  useEffect(() => {
    settle(value)
    return settle.cancel
  }, [settle, value])
  return settled
}
