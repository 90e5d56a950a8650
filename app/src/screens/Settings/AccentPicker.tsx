import type { ReactNode } from 'react'
import { colors } from '../../colors'
import { Box } from '../../components/ui/Box'
import { Icon } from '../../components/ui/Icon'
import { Touchable } from '../../components/ui/Touchable'
import { useStrings } from '../../hooks/useStrings'
import { ACCENTS, theme, type Accent } from '../../themes'
import { styles } from './styles'

interface Props {
  value: Accent
  onChange(value: Accent): void
}

export function AccentPicker({ value, onChange }: Props): ReactNode {
  const t = useStrings()
  return (
    <Box
      role='radiogroup'
      aria-label={t('settings.accent.title')}
      style={styles.swatches}
    >
      {ACCENTS.map((accent) => (
        <Touchable
          key={accent}
          role='radio'
          aria-label={t(`settings.accent.${accent}`)}
          aria-checked={accent === value}
          onPress={() => onChange(accent)}
          style={styles.swatchTarget}
        >
          <Box style={[styles.swatch, { backgroundColor: colors[accent] }]}>
            {accent === value && (
              <Icon
                name='check'
                color={theme.onColor}
              />
            )}
          </Box>
        </Touchable>
      ))}
    </Box>
  )
}
