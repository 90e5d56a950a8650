import { LONGEST_SEARCH } from '@lmt/core/text/search'
import { useRef, type ReactNode } from 'react'
import { TextInput } from 'react-native'
import { Box } from '../../components/ui/Box'
import { Icon } from '../../components/ui/Icon'
import { IconButton } from '../../components/ui/IconButton'
import { useAccent } from '../../hooks/useAccent'
import { useStrings } from '../../hooks/useStrings'
import { theme } from '../../themes'
import { styles } from './styles'

interface Props {
  value: string
  onChange(value: string): void
}

export function SearchField({ value, onChange }: Props): ReactNode {
  const t = useStrings()
  const accent = useAccent()
  const input = useRef<TextInput>(null)
  return (
    <Box style={styles.fieldRow}>
      <Box>
        <TextInput
          ref={input}
          role='searchbox'
          aria-label={t('browse.search.field')}
          placeholder={t('browse.search.placeholder')}
          placeholderTextColor={theme.subtext}
          selectionColor={accent}
          value={value}
          onChangeText={onChange}
          maxLength={LONGEST_SEARCH}
          autoCapitalize='none'
          autoCorrect={false}
          enterKeyHint='search'
          keyboardAppearance='dark'
          style={styles.field}
        />
        <Box style={styles.glass}>
          <Icon
            name='search'
            color={theme.subtext}
          />
        </Box>
        {value !== '' && (
          <IconButton
            icon='close'
            label={t('browse.search.clear')}
            color={theme.subtext}
            onPress={() => {
              onChange('')
              input.current?.focus()
            }}
            style={styles.clear}
          />
        )}
      </Box>
    </Box>
  )
}
