import type { PushGateway } from './gateway'
import { LocalPushGateway } from './localGateway'

/** A store build puts its own gateway here: see docs/alerts.md. */
export const pushGateway: PushGateway = new LocalPushGateway()
