import { useState, type ReactNode } from 'react'
import { Platform, TextInput } from 'react-native'
import { parseClock } from '../../../functions/cast/clock'
import { useStrings } from '../../../hooks/useStrings'
import { theme } from '../../../themes'
import { Box } from '../../ui/Box'
import { Chip } from '../../ui/Chip'
import { Text } from '../../ui/Text'
import { styles } from './styles'

/** Only iOS has digits with a colon. Elsewhere "3032" and "30.32" do as well. */
const KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'

interface Props {
  remark: string | null
  onSubmit(clockSec: number | null): void
}

export function ClockField({ remark, onSubmit }: Props): ReactNode {
  const t = useStrings()
  const [typed, setTyped] = useState('')
  const submit = (): void => onSubmit(parseClock(typed))
  return (
    <>
      <Text bold>{t('streams.sync.clock')}</Text>
      <Box style={styles.row}>
        <TextInput
          aria-label={t('streams.sync.clock')}
          value={typed}
          placeholder='30:32'
          placeholderTextColor={theme.subtext}
          keyboardType={KEYPAD}
          keyboardAppearance='dark'
          enterKeyHint='done'
          autoComplete='off'
          autoCorrect={false}
          maxLength={12}
          style={styles.field}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
        <Chip
          filled
          icon='sync'
          label={t('streams.sync.short')}
          onPress={submit}
        />
      </Box>
      <Text
        variant='subtext'
        aria-live='polite'
        color={remark ? theme.gold : undefined}
      >
        {remark ?? t('streams.sync.clockHint')}
      </Text>
    </>
  )
}
