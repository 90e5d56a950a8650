import type { Push } from '@lmt/core/api/install'

export interface Recipient {
  installId: string
  pushToken: string
}

export interface RelayCall extends Push {
  recipients: Recipient[]
}

/** Resolves with the tokens that the relay rejected. Any error but NotTakenError leaves open whether the call arrived. */
export type Relay = (call: RelayCall) => Promise<string[]>

/** The relay surely did not take the call, so sending it again repeats no push. */
export class NotTakenError extends Error {
  constructor(
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message)
  }
}
