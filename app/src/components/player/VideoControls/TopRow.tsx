import type { ReactNode } from 'react'
import { resize, showSheet, switchTo } from '../../../functions/cast/changes'
import { qualityUpTo } from '../../../functions/cast/quality'
import type { Session } from '../../../functions/cast/session'
import { usePlayer } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { Box } from '../../ui/Box'
import { Icon } from '../../ui/Icon'
import { IconButton } from '../../ui/IconButton'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { styles } from './styles'

export function TopRow({ session }: { session: Session }): ReactNode {
  const t = useStrings()
  const { change, stop, maxHeight } = usePlayer()
  const { cast, offer } = session
  const isFull = session.size === 'full'
  const height = offer && qualityUpTo(offer, maxHeight)?.height
  return (
    <Box style={styles.top}>
      <IconButton
        icon='expand-more'
        label={t('streams.player.shrink')}
        onPress={() => change(resize('docked'))}
      />
      <Box style={styles.title}>
        <Text
          bold
          dense
          numberOfLines={1}
          style={styles.channel}
        >
          {cast.channel} · {cast.language.toUpperCase()}
        </Text>
        {!!height && (
          <Touchable
            aria-label={`${t('streams.quality.title')}: ${height}p`}
            style={styles.quality}
            onPress={() => change(showSheet('quality'))}
          >
            <Text
              bold
              dense
            >
              {height}p
            </Text>
            <Icon
              name='arrow-drop-down'
              size={18}
            />
          </Touchable>
        )}
      </Box>
      <IconButton
        icon='headphones'
        label={t('streams.player.toAudio')}
        onPress={() => change(switchTo('listen'))}
      />
      <IconButton
        icon={isFull ? 'fullscreen-exit' : 'fullscreen'}
        label={t(`streams.player.${isFull ? 'leaveFullScreen' : 'fullScreen'}`)}
        onPress={() => change(resize(isFull ? 'expanded' : 'full'))}
      />
      <IconButton
        icon='close'
        label={t('streams.player.close')}
        onPress={stop}
      />
    </Box>
  )
}
