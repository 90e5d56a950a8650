import type { CastOffer } from '@lmt/core/api/streams'
import { castUrls } from '@lmt/core/views/stream'
import { useEffect } from 'react'
import { end, fail, offered } from '../../functions/cast/changes'
import { wantsMedia, type Session } from '../../functions/cast/session'
import { getJson, statusOf } from '../../services/api'
import { usePlayer } from '../usePlayer'

const NOT_FOUND = 404

/** Asks the backend before each load, since a player's own errors don't say what went wrong. */
export function useCastOffer(session: Session): void {
  const { change } = usePlayer()
  const { offerUrl } = castUrls(session.cast.channel)
  const isWanted = wantsMedia(session)
  useEffect(() => {
    if (!isWanted) return
    const request = new AbortController()
    getJson<CastOffer>(offerUrl, undefined, request.signal)
      .then(offered, (error) =>
        statusOf(error) === NOT_FOUND ? end('ended') : fail,
      )
      .then((outcome) => request.signal.aborted || change(outcome))
    return () => request.abort()
  }, [change, offerUrl, isWanted, session.load])
}
