export const TARGET_TYPES = ['team', 'league'] as const
export const TIME_FORMATS = ['12h', '24h'] as const
export const MAX_FOLLOWS = 500

/** The fake token of the app's local push gateway, which only the demo delivers to. */
export const LOCAL_PUSH_TOKEN = 'local'

export type TargetType = (typeof TARGET_TYPES)[number]
export type TimeFormat = (typeof TIME_FORMATS)[number]

/** A team or a league. The two kinds can share an id. */
export interface Target {
  targetType: TargetType
  targetId: string
}
