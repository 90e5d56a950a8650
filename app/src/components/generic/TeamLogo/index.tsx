import type { Team } from '@lmt/core/model/series'
import { useState, type ReactNode } from 'react'
import { Image, PixelRatio } from 'react-native'
import { faded } from '../../../colors'
import { monogram } from '../../../functions/teamNames'
import { useSettings } from '../../../hooks/useSettings'
import { backendUrl } from '../../../services/backendUrl'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Text } from '../../ui/Text'
import { styles } from './styles'

interface Props {
  team: Team | null
  size?: number
  color?: string
}

/** The logo, or a monogram when there is none, it fails, or data saver is on. */
export function TeamLogo({
  team,
  size = 32,
  color = theme.figure,
}: Props): ReactNode {
  const { dataSaver } = useSettings()
  const [failedUrl, setFailedUrl] = useState<string>()
  const logoUrl =
    dataSaver || team?.logoUrl === failedUrl ? null : team?.logoUrl
  const letters = team ? monogram(team) : '?'
  const frame = {
    width: size,
    height: size,
    borderRadius: size / 4,
    backgroundColor: faded(color, 0.12),
  }
  const lettering = { fontSize: size * (letters.length > 2 ? 0.33 : 0.4) }
  return (
    <Box
      aria-hidden
      style={[styles.frame, frame]}
    >
      {logoUrl ? (
        <Image
          source={{
            uri: backendUrl(
              `${logoUrl}&size=${PixelRatio.getPixelSizeForLayoutSize(size)}`,
            ),
          }}
          resizeMode='contain'
          onError={() => setFailedUrl(logoUrl)}
          style={styles.logo}
        />
      ) : (
        <Text
          bold
          allowFontScaling={false}
          color={color}
          style={lettering}
        >
          {letters}
        </Text>
      )}
    </Box>
  )
}
