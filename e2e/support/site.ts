import type { MatchView } from '@lmt/core/api/matches'
import { expect, type Page } from '@playwright/test'
import type { Backend } from '../../server/src/backend'

/** A running backend, with the ways that a test reaches it. */
export function siteOf(backend: Backend, page: Page) {
  async function findMatch(route: string, team: string) {
    const reply = await fetch(backend.url + route)
    const { matches } = (await reply.json()) as { matches: MatchView[] }
    return matches.find(
      ({ teamA, teamB }) => !team || [teamA?.name, teamB?.name].includes(team),
    )
  }

  /** Waits until the backend lists a match, and gives it. Live ones, unless another route is named. */
  async function waitForMatch({ team = '', route = '/live' } = {}) {
    let match: MatchView | undefined
    await expect
      .poll(
        async () => (match = await findMatch(route, team)),
        `a match on ${route}`,
      )
      .toBeDefined()
    return match!
  }

  const open = (path = '/') => page.goto(backend.url + path)

  async function openMatch(which?: Parameters<typeof waitForMatch>[0]) {
    const match = await waitForMatch(which)
    await open(`/match/${match.id}`)
    return match
  }

  return { ...backend, open, openMatch, waitForMatch }
}

export type Site = ReturnType<typeof siteOf>
