export interface LiveStream {
  /** The channel's login. */
  channel: string
  title: string
  tags: string[]
  language: string
  viewers: number
}

/** Where live streams of the game are found: Twitch or the demo. */
export interface StreamSource {
  /**
   * Rejects unless it saw the whole category. Any of the `listed` channels that it leaves out
   * is confirmed to be gone.
   */
  liveStreams(listed: string[], signal: AbortSignal): Promise<LiveStream[]>
}
