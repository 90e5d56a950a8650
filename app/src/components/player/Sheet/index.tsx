import type { ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { showSheet } from '../../../functions/cast/changes'
import { usePlayer } from '../../../hooks/usePlayer'
import { useStrings } from '../../../hooks/useStrings'
import { Box } from '../../ui/Box'
import { IconButton } from '../../ui/IconButton'
import { Text } from '../../ui/Text'
import { styles } from './styles'

interface Props {
  title: string
  children: ReactNode
}

/** Keeps to the bottom right corner and dims nothing, so that the cast stays in sight. */
export function Sheet({ title, children }: Props): ReactNode {
  const t = useStrings()
  const { change } = usePlayer()
  const { top, right, bottom } = useSafeAreaInsets()
  const close = (): void => change(showSheet(null))
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType='fade'
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={close}
    >
      <Pressable
        accessible={false}
        focusable={false}
        style={styles.backdrop}
        onPress={close}
      />
      <KeyboardAvoidingView
        behavior='padding'
        style={[
          styles.corner,
          { marginTop: top, marginRight: right, marginBottom: bottom },
        ]}
      >
        <Box style={styles.sheet}>
          <Box style={styles.heading}>
            <Text
              role='heading'
              variant='strong'
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton
              icon='close'
              label={t('common.close')}
              onPress={close}
            />
          </Box>
          <ScrollView
            keyboardShouldPersistTaps='handled'
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </Box>
      </KeyboardAvoidingView>
    </Modal>
  )
}
