import { focusManager } from '@tanstack/react-query'
import { useCallback, useEffect, useState } from 'react'
import { pushGateway } from '../services/push'
import type { Permission } from '../services/push/gateway'

interface PushPermission {
  /** Null until it is known. */
  permission: Permission | null
  requestPermission(): Promise<Permission>
}

const orDenied = (answer: Promise<Permission>): Promise<Permission> =>
  answer.catch(() => 'denied')

/** Read again on every return to the app, since the fan can change it in the system's settings. */
export function usePushPermission(): PushPermission {
  const [permission, setPermission] = useState<Permission | null>(null)

  useEffect(() => {
    const read = (): void =>
      void orDenied(pushGateway.getPermission()).then(setPermission)
    read()
    return focusManager.subscribe(read)
  }, [])

  const requestPermission = useCallback(async () => {
    const answer = await orDenied(pushGateway.requestPermission())
    setPermission(answer)
    return answer
  }, [])

  return { permission, requestPermission }
}
