import type { ReactNode } from 'react'
import { showSheet } from '../../../functions/cast/changes'
import {
  DATA_SAVER_HEIGHT,
  qualityChoices,
  qualityUpTo,
} from '../../../functions/cast/quality'
import type { Session } from '../../../functions/cast/session'
import { useCastText } from '../../../hooks/player/useCastText'
import { useAccent } from '../../../hooks/useAccent'
import { usePlayer } from '../../../hooks/usePlayer'
import { useSettings } from '../../../hooks/useSettings'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Icon } from '../../ui/Icon'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'
import { Sheet } from '../Sheet'
import { styles } from './styles'

export function QualitySheet({ session }: { session: Session }): ReactNode {
  const t = useStrings()
  const text = useCastText()
  const accent = useAccent()
  const { dataSaver } = useSettings()
  const { maxHeight, chooseHeight, change } = usePlayer()
  const { offer } = session
  const chosen = offer && qualityUpTo(offer, maxHeight)?.height
  return (
    <Sheet title={t('streams.quality.title')}>
      <Box role='radiogroup'>
        {offer &&
          qualityChoices(offer).map(({ height, kbps }) => (
            <Touchable
              key={height}
              role='radio'
              aria-checked={height === chosen}
              disabled={
                dataSaver && height > DATA_SAVER_HEIGHT && height !== chosen
              }
              style={styles.choice}
              onPress={() => {
                if (height !== chosen) chooseHeight(height)
                change(showSheet(null))
              }}
            >
              <Icon
                name={`radio-button-${height === chosen ? 'on' : 'off'}`}
                color={height === chosen ? accent : theme.subtext}
              />
              <Text
                bold
                style={styles.name}
              >
                {height}p
              </Text>
              <Text variant='subtext'>{text.dataRate(kbps)}</Text>
            </Touchable>
          ))}
      </Box>
      <Text variant='subtext'>
        {dataSaver
          ? t('streams.quality.capped', { height: DATA_SAVER_HEIGHT })
          : t('streams.quality.note')}
      </Text>
    </Sheet>
  )
}
