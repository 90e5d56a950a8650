import type { Push } from '@lmt/core/api/install'

export type Permission = 'granted' | 'denied'
export type Unsubscribe = () => void

/** All that the app needs of a push service. */
export interface PushGateway {
  /** Never prompts. A permission that was not asked for yet is denied. */
  getPermission(): Promise<Permission>
  /** Prompts where the system still allows it. */
  requestPermission(): Promise<Permission>
  getToken(): Promise<string>
  /** A push that arrives while the app is open, which the app shows itself. */
  onNotificationReceived(listener: (push: Push) => void): Unsubscribe
  /** A tap on a system notification, also the one that launched the app. */
  onNotificationOpened(listener: (matchId: string) => void): Unsubscribe
  /** Rejects where an app can't open them, as in a browser. */
  openSettings(): Promise<void>
}
