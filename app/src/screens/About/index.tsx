import Constants from 'expo-constants'
import type { ReactNode } from 'react'
import { Card } from '../../components/ui/Card'
import { Screen } from '../../components/ui/Screen'
import { listContent } from '../../components/ui/Screen/styles'
import { Scroll } from '../../components/ui/Scroll'
import { Text } from '../../components/ui/Text'
import { useAccent } from '../../hooks/useAccent'
import { useStrings } from '../../hooks/useStrings'
import { styles } from './styles'

const TOPICS = ['independent', 'data', 'privacy', 'stored', 'credits'] as const

export function AboutScreen(): ReactNode {
  const t = useStrings()
  const { name, version } = Constants.expoConfig ?? {}
  return (
    <Screen
      pushed
      title={t('settings.about.title')}
    >
      <Scroll contentContainerStyle={listContent}>
        <Card>
          <Text
            variant='title'
            color={useAccent()}
          >
            {name}
          </Text>
          <Text variant='subtext'>
            {t('settings.about.version', { version })}
          </Text>
        </Card>
        {TOPICS.map((topic) => (
          <Card key={topic}>
            <Text
              role='heading'
              variant='strong'
            >
              {t(`settings.about.${topic}.title`)}
            </Text>
            {t(`settings.about.${topic}.text`)
              .split('\n')
              .map((paragraph) => (
                <Text
                  key={paragraph}
                  style={styles.paragraph}
                >
                  {paragraph}
                </Text>
              ))}
          </Card>
        ))}
      </Scroll>
    </Screen>
  )
}
