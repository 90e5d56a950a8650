import type { InstallReply } from '@lmt/core/api/install'
import { api, statusOf } from '../api'
import { keyOf } from './ledger'
import type { FollowServer } from './sync'

/** The target is unknown, or the server's list is full until later changes arrive. */
const REFUSALS: unknown[] = [404, 409]

export const followServer: FollowServer = {
  async putInstall(settings) {
    const { data } = await api.put<InstallReply>('/install', settings)
    // A Wi-Fi sign-in page also answers 200.
    if (!Array.isArray(data.follows)) throw new Error('Not our backend')
    return data.follows
  },

  async putFollow(follow) {
    try {
      await api.put('/follows', follow)
      return true
    } catch (error) {
      if (REFUSALS.includes(statusOf(error))) return false
      throw error
    }
  },

  async deleteFollow(target) {
    await api.delete(`/follows/${keyOf(target)}`)
  },
}
