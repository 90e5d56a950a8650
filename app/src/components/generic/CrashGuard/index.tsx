import { Component, type ReactNode } from 'react'
import { i18n } from '../../../i18n'
import { clearCache } from '../../../services/cache'
import { Notice } from '../../ui/Notice'

/** A cached reply that cannot be drawn would fail every start, so a first crash drops the cache and goes on. */
export class CrashGuard extends Component<
  { children: ReactNode },
  { hasCrashed: boolean }
> {
  state = { hasCrashed: false }
  private hasRecovered = false

  static getDerivedStateFromError = (): { hasCrashed: boolean } => ({
    hasCrashed: true,
  })

  componentDidCatch(): void {
    if (!this.hasRecovered) this.recover()
  }

  private recover = (): void => {
    this.hasRecovered = true
    void clearCache().catch(() => {})
    this.setState({ hasCrashed: false })
  }

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children
    return (
      <Notice
        icon='error-outline'
        message={i18n.t('common.error.crashed')}
        action={{ label: i18n.t('common.retry'), onPress: this.recover }}
      />
    )
  }
}
