export interface Settings {
  HOST: string
  PORT: number
  DATA_DIR: string
  DATABASE_URL?: string
  STEAM_API_KEY?: string
  /** URLs have no trailing slash. */
  STEAM_API_URL: string
  DOTA_WEB_API_URL: string
  TWITCH_CLIENT_ID?: string
  TWITCH_CLIENT_SECRET?: string
  TWITCH_API_URL: string
  TWITCH_AUTH_URL: string
  SOURCE_POLL_MS: number
  MEDIA_RESOLVER?: string
  PUSH_WEBHOOK_URL?: string
  FEATURED_LEAGUE_ID?: string
}
