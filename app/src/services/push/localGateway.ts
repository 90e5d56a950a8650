import type { Push } from '@lmt/core/api/install'
import { LOCAL_PUSH_TOKEN } from '@lmt/core/model/follow'
import type { Permission, PushGateway, Unsubscribe } from './gateway'
import { ask, isAllowed, openSettings } from './permission'

type Listeners<Event> = Set<(event: Event) => void>

function listen<Event>(
  listeners: Listeners<Event>,
  listener: (event: Event) => void,
): Unsubscribe {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

/** A gateway with no push service behind it: the demo backend's pushes, or a test's, are emitted into it. */
export class LocalPushGateway implements PushGateway {
  private readonly received: Listeners<Push> = new Set()
  private readonly opened: Listeners<string> = new Set()

  async getPermission(): Promise<Permission> {
    return (await isAllowed()) ? 'granted' : 'denied'
  }

  async requestPermission(): Promise<Permission> {
    await ask()
    return this.getPermission()
  }

  async getToken(): Promise<string> {
    return LOCAL_PUSH_TOKEN
  }

  onNotificationReceived(listener: (push: Push) => void): Unsubscribe {
    return listen(this.received, listener)
  }

  onNotificationOpened(listener: (matchId: string) => void): Unsubscribe {
    return listen(this.opened, listener)
  }

  openSettings(): Promise<void> {
    return openSettings()
  }

  emitReceived(push: Push): void {
    this.received.forEach((listener) => listener(push))
  }

  emitOpened(matchId: string): void {
    this.opened.forEach((listener) => listener(matchId))
  }
}
