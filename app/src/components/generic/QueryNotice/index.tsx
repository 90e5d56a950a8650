import { FormatVersionError } from '@lmt/core/feed/messages'
import type { ReactNode } from 'react'
import { useOffline } from '../../../hooks/useOffline'
import { useStrings } from '../../../hooks/useStrings'
import { statusOf } from '../../../services/api'
import { Notice } from '../../ui/Notice'

interface Props {
  query: { error: Error | null; refetch(): unknown }
}

/** Stands in for a query that has no data yet, and says why. */
export function QueryNotice({ query: { error, refetch } }: Props): ReactNode {
  const t = useStrings()
  if (useOffline())
    return (
      <Notice
        icon='cloud-off'
        message={t('common.error.offline')}
      />
    )
  if (!error) return <Notice message={t('common.loading')} />
  if (error instanceof FormatVersionError)
    return (
      <Notice
        icon='system-update'
        message={t('common.error.outdated')}
      />
    )
  if (statusOf(error) === 404 || statusOf(error) === 400)
    return (
      <Notice
        icon='search-off'
        message={t('common.error.notFound')}
      />
    )
  return (
    <Notice
      icon='error-outline'
      message={t('common.error.failed')}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  )
}
