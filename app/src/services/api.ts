import { AxiosError, create, isAxiosError } from 'axios'
import { backendUrl } from './backendUrl'
import { backendReach } from './connection'
import { installId } from './installId'

const TIMEOUT_MS = 8000

export const api = create({ baseURL: backendUrl(''), timeout: TIMEOUT_MS })

api.interceptors.request.use(async (request) => {
  request.headers.set('X-Install-Id', await installId())
  return request
})

api.interceptors.response.use(
  (response) => {
    backendReach.set('reached')
    return response
  },
  (error: AxiosError) => {
    if (error.response) backendReach.set('reached')
    else if (
      error.code === AxiosError.ERR_NETWORK &&
      backendReach.get() === 'reached'
    )
      backendReach.set('doubted')
    throw error
  },
)

export type Params = Record<string, string | number | undefined>

export async function getJson<T>(
  path: string,
  params?: Params,
  signal?: AbortSignal,
): Promise<T> {
  return (await api.get<T>(path, { params, signal })).data
}

export const statusOf = (error: unknown): number | undefined =>
  isAxiosError(error) ? error.response?.status : undefined
