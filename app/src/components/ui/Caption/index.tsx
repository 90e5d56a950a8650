import { createContext, use, useEffect, useState, type ReactNode } from 'react'
import { useWindowDimensions } from 'react-native'
import { theme } from '../../../themes'
import { Box } from '../Box'
import { Text } from '../Text'
import { Touchable, type TouchableProps } from '../Touchable'
import { styles } from './styles'

const SHOWN_MS = 3500
/** Clear of the finger. */
const BELOW = 26
const ABOVE = 72

interface Caption {
  text: string
  y: number
}

const CaptionContext = createContext<(caption: Caption) => void>(() => {})

/** Shows the name of whichever `Named` icon was tapped, level with the tap. It must fill the window. */
export function CaptionHost({ children }: { children: ReactNode }): ReactNode {
  const [caption, setCaption] = useState<Caption | null>(null)
  const { height } = useWindowDimensions()
  useEffect(() => {
    const timer = setTimeout(() => setCaption(null), SHOWN_MS)
    return () => clearTimeout(timer)
  }, [caption])
  return (
    <Box style={styles.host}>
      <CaptionContext value={setCaption}>{children}</CaptionContext>
      {caption && (
        <Box
          style={[
            styles.row,
            {
              top:
                caption.y < height / 2 ? caption.y + BELOW : caption.y - ABOVE,
            },
          ]}
        >
          <Text
            bold
            role='status'
            color={theme.onColor}
            style={styles.bubble}
          >
            {caption.text}
          </Text>
        </Box>
      )}
    </Box>
  )
}

/** An icon that says its name to a screen reader, and to anyone who taps it. */
export function Named({
  name,
  ...props
}: TouchableProps & { name: string }): ReactNode {
  const show = use(CaptionContext)
  // A press from a keyboard has no place on the screen.
  return (
    <Touchable
      aria-label={name}
      onPress={({ nativeEvent }) =>
        show({ text: name, y: nativeEvent.pageY || ABOVE })
      }
      {...props}
    />
  )
}
