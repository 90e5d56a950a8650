import { useNavigation } from '@react-navigation/native'
import { resize } from '../../functions/cast/changes'
import { isAtMatch } from '../../services/videoRoom'
import { usePlayer } from '../usePlayer'

/** Brings back the cast's match, with its video at full width. */
export function useReturnToMatch(matchId: string): () => void {
  const navigation = useNavigation()
  const { change } = usePlayer()
  return () => {
    change(resize('expanded'))
    if (!isAtMatch.get())
      navigation.navigate('match', { matchId }, { pop: true })
  }
}
