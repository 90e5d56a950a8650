import { DAY_MS } from '@lmt/core/time'
import clamp from 'lodash/clamp'
import { z } from 'zod'

/** The embedded database cannot take a year of five digits, or year 0. */
const LAST_MS = Date.parse('9999-12-31')
const HINT =
  'must be a date such as 2026-08-13, a time such as 2026-08-13T18:30Z, or Unix time'

const UNIX_TIME = /^(0|\d{9,13})$/
// An unescaped "+" before an offset reaches us as a space.
const WRITTEN =
  /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?:[t ](\d\d?):(\d\d)(:\d\d(?:\.\d+)?)? ?(?:z|utc|gmt|([-+ ])(\d\d):?(\d\d)?)?)?$/i

const isoTime = z.iso.datetime({ offset: true })
const two = (digits = '0'): string => digits.padStart(2, '0')

/** The first and last ms of what was written: a bare date is that whole day. UTC unless it says. */
function readSpan(text: string): { from: number; to: number } | null {
  if (UNIX_TIME.test(text)) {
    const time = Number(text) * (text.length > 10 ? 1 : 1000)
    return { from: time, to: time }
  }
  const parts = WRITTEN.exec(text)
  if (!parts) return null
  const [, year, month, day, hour, minute, seconds = ':00', sign, hh, mm] =
    parts
  const zone = `${sign === '-' ? '-' : '+'}${two(hh)}:${two(mm)}`
  const iso = `${year}-${two(month)}-${two(day)}T${two(hour)}:${two(minute)}${seconds}${zone}`
  if (!isoTime.safeParse(iso).success) return null
  const from = Date.parse(iso)
  return { from, to: hour ? from : from + DAY_MS - 1 }
}

/** One end of a range of time, which the range includes, in ms. Blank is no bound. */
export const boundSchema = (
  end: 'from' | 'to',
): z.ZodType<number | undefined, string | undefined> =>
  z
    .string()
    .trim()
    .transform((text, context) => {
      const time = readSpan(text)?.[end]
      if (text && time === undefined) context.addIssue(HINT)
      return time && clamp(time, 0, LAST_MS)
    })
    .optional()
