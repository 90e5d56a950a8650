import type { Cast } from '@lmt/core/model/cast'
import { useLocales } from 'expo-localization'
import partition from 'lodash/partition'
import type { ReactNode } from 'react'
import { orderCasts } from '../../../functions/cast/order'
import { useSettings } from '../../../hooks/useSettings'
import { useStrings } from '../../../hooks/useStrings'
import { Box } from '../../ui/Box'
import { Notice } from '../../ui/Notice'
import { Scroll } from '../../ui/Scroll'
import { Text } from '../../ui/Text'
import { CastCard } from './CastCard'
import { styles } from './styles'

interface Props {
  matchId: string
  casts: Cast[]
}

/** The Streams tab. */
export function CastList({ matchId, casts }: Props): ReactNode {
  const t = useStrings()
  // The phone's languages count even where the app does not speak them.
  const languages = [
    useSettings().language,
    ...useLocales().map(({ languageCode }) => languageCode),
  ].filter((language) => language !== null)
  const [ofMatch, ofLeague] = partition(
    orderCasts(casts, languages),
    ({ matchedBy }) => matchedBy === 'teams',
  )
  const cardOf = (cast: Cast): ReactNode => (
    <CastCard
      key={cast.channel}
      matchId={matchId}
      cast={cast}
    />
  )
  return (
    <Scroll contentContainerStyle={styles.list}>
      {casts.length === 0 && (
        <Notice
          icon='live-tv'
          message={t('streams.empty')}
        />
      )}
      {ofMatch.map(cardOf)}
      {ofLeague.length > 0 && (
        <Box style={styles.section}>
          <Text
            role='heading'
            variant='strong'
          >
            {t('streams.fromLeague')}
          </Text>
          <Text variant='subtext'>{t('streams.fromLeagueNote')}</Text>
        </Box>
      )}
      {ofLeague.map(cardOf)}
    </Scroll>
  )
}
