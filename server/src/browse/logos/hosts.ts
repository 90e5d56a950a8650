import type { Settings } from '../../runtime/settings'

export type ValveUrls = Pick<Settings, 'STEAM_API_URL' | 'DOTA_WEB_API_URL'>

/** Valve owns every name under these. */
const VALVE_DOMAINS = ['steamusercontent.com', 'steamstatic.com', 'dota2.com']

/** Anyone can rent a name under akamaihd.net, so Valve's are listed in full. */
const VALVE_CDN_HOSTS = [
  'steamcdn-a.akamaihd.net',
  'steamusercontent-a.akamaihd.net',
  'steamuserimages-a.akamaihd.net',
]

/** Whether a logo may be fetched from there: Valve, or what the operator put in Valve's place. */
export function isLogoHost(url: URL, settings: ValveUrls): boolean {
  if (!['http:', 'https:'].includes(url.protocol)) return false
  if (url.username || url.password) return false
  const isConfigured = [settings.STEAM_API_URL, settings.DOTA_WEB_API_URL].some(
    (configured) => new URL(configured).origin === url.origin,
  )
  const isValve =
    VALVE_CDN_HOSTS.includes(url.host) ||
    VALVE_DOMAINS.some((domain) => `.${url.host}`.endsWith(`.${domain}`))
  return isConfigured || isValve
}
