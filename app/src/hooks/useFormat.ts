import { format } from 'date-fns/format'
import { isThisYear } from 'date-fns/isThisYear'
import { enUS } from 'date-fns/locale/en-US'
import { ptBR } from 'date-fns/locale/pt-BR'
import memoize from 'lodash/memoize'
import { deviceLanguage } from '../i18n'
import { useSettings } from './useSettings'

export interface Format {
  /** The local time of day, as the fan has set it: 18:05 or 6:05 PM. */
  time(at: number | string): string
  /** Thu 12 Jun, with the year if it is not this one */
  day(at: number | string | Date): string
  /** 12,345 */
  whole(value: number): string
  /** +4,500 or −300 */
  signed(value: number): string
  /** 950, 12.3k or 123k */
  compact(value: number): string
}

function createFormat(language: string, timeFormat: '12h' | '24h'): Format {
  const locale = language === 'pt' ? ptBR : enUS
  const whole = new Intl.NumberFormat(locale.code, { maximumFractionDigits: 0 })
  const tenths = new Intl.NumberFormat(locale.code, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  })
  return {
    time: (at) =>
      format(at, timeFormat === '12h' ? 'h:mm a' : 'HH:mm', { locale }),
    day: (at) =>
      format(at, isThisYear(at) ? 'EEE d MMM' : 'EEE d MMM y', { locale }),
    whole: (value) => whole.format(value),
    signed: (value) =>
      (value > 0 ? '+' : value < 0 ? '−' : '') + whole.format(Math.abs(value)),
    compact(value) {
      if (Math.abs(value) < 1000) return String(value)
      return `${(Math.abs(value) < 99_950 ? tenths : whole).format(value / 1000)}k`
    },
  }
}

// Number formats are slow to make, and every row asks for them.
const formatFor = memoize(createFormat, (...key) => key.join())

export function useFormat(): Format {
  const { language, timeFormat } = useSettings()
  return formatFor(language ?? deviceLanguage, timeFormat)
}
