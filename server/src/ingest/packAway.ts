import { gameShape } from '@lmt/core/feed/format'
import { decodeMessage, encodeMessage } from '@lmt/core/feed/messages'
import type { MatchState } from '@lmt/core/model/match'

const packed = new WeakSet<MatchState>()

const withPackedGame = (
  rest: Omit<MatchState, 'game'>,
  bytes: Uint8Array,
): MatchState => ({
  ...rest,
  get game() {
    return decodeMessage(gameShape, bytes)
  },
})

/** The same state with its game kept as bytes, for a match that is seldom read again. */
export function packAway(state: MatchState): MatchState {
  if (packed.has(state) || !state.game) return state
  const { game, ...rest } = state
  const small = withPackedGame(rest, encodeMessage(gameShape, game))
  packed.add(small)
  return small
}
