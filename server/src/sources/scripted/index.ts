// The stand-in: a source that tests drive in process. docs/demo.md shows how.
import { DAY_MS, HOUR_MS } from '@lmt/core/time'
import type {
  LiveGames,
  GameResult,
  LeagueInfo,
  MatchSource,
  Schedule,
  SeriesLink,
  TeamInfo,
} from '../source'
import { ScriptedMatch, type MatchPlan } from './match'

const TEAM_NAMES = [
  'Abyss Wardens',
  'Copper Foxes',
  'Night Herons',
  'Stone Lanterns',
  'Violet Tide',
  'Winter Moths',
  'Golden Reeds',
  'Quiet Thunder',
]

export class ScriptedSource implements MatchSource {
  private readonly leagueList: LeagueInfo[] = []
  private readonly teamList: TeamInfo[] = []
  private readonly matches: ScriptedMatch[] = []
  private gameCount = 0
  private isDelivering = true
  /** "Harbor League", where matches are played unless they name another. */
  readonly league = this.addLeague({ name: 'Harbor League' })

  /** Professional, and running from two weeks ago for a month. A championship is featured. */
  addLeague(fields: Partial<LeagueInfo> = {}): LeagueInfo {
    const number = this.leagueList.length + 1
    const league: LeagueInfo = {
      id: String(100 + number),
      name: fields.isChampionship ? 'World Championship' : `League ${number}`,
      tier: fields.isChampionship ? 'premium' : 'professional',
      isChampionship: false,
      startsAt: Date.now() - 14 * DAY_MS,
      endsAt: Date.now() + 14 * DAY_MS,
      lastActiveAt: Date.now(),
      ...fields,
    }
    this.leagueList.push(league)
    return league
  }

  /** The first team is "Abyss Wardens" and the second "Copper Foxes", unless they are named. */
  addTeam(fields: Partial<TeamInfo> = {}): TeamInfo {
    const number = this.teamList.length + 1
    const name = fields.name ?? TEAM_NAMES[number - 1] ?? `Squad ${number}`
    const tag = name.slice(0, 3).toUpperCase()
    const team = {
      id: String(1000 + number),
      name,
      tag,
      region: 'WEU',
      logoSource: '',
      ...fields,
    }
    this.teamList.push(team)
    return team
  }

  /** A best of three between two new teams, an hour from now. */
  addMatch(plan: Partial<MatchPlan> = {}): ScriptedMatch {
    const match = new ScriptedMatch(
      String(this.matches.length + 1),
      {
        league: this.league,
        teams: plan.teams ?? [this.addTeam(), this.addTeam()],
        bestOf: 3,
        scheduledAt: Date.now() + HOUR_MS,
        stage: 'Group A',
        stageHasTable: true,
        spectators: 1200,
        ...plan,
      },
      () => String(9_000_000_000 + ++this.gameCount),
    )
    this.matches.push(match)
    return match
  }

  /** A match that ended 2-1 three days ago. */
  addFinishedMatch({
    score = [2, 1],
    daysAgo = 3,
    ...plan
  }: Partial<MatchPlan> & {
    score?: [number, number]
    daysAgo?: number
  } = {}): ScriptedMatch {
    return this.addMatch({
      scheduledAt: Date.now() - daysAgo * DAY_MS,
      ...plan,
    })
      .addWins(...score)
      .setStatus('finished')
  }

  /** An outage of the live feed: its games stay live and grow stale. */
  stopDelivering(): void {
    this.isDelivering = false
  }

  resumeDelivering(): void {
    this.isDelivering = true
  }

  async liveGames(): Promise<LiveGames> {
    if (!this.isDelivering) throw new Error('The script stopped delivering')
    return {
      frames: this.matches.flatMap((match) => match.deliver()),
      unreadableIds: [],
    }
  }

  /** Every frame names its node already. */
  async seriesLinks(): Promise<SeriesLink[]> {
    return []
  }

  async leagues(): Promise<LeagueInfo[]> {
    return structuredClone(this.leagueList)
  }

  async schedules(leagueIds: string[]): Promise<Schedule[]> {
    const asked = this.leagueList.filter(({ id }) => leagueIds.includes(id))
    return structuredClone(
      asked.map((league) => ({
        league,
        teams: this.teamList,
        nodes: this.matches
          .filter(({ plan }) => plan.league.id === league.id)
          .flatMap((match) => match.node() ?? []),
      })),
    )
  }

  async result(_leagueId: string, gameId: string): Promise<GameResult | null> {
    const games = this.matches.flatMap((match) => match.games)
    return games.find(({ id }) => id === gameId)?.result() ?? null
  }

  async team(teamId: string): Promise<TeamInfo | null> {
    return structuredClone(
      this.teamList.find(({ id }) => id === teamId) ?? null,
    )
  }

  async proNames(): Promise<Map<string, string>> {
    return new Map()
  }
}

export const createScriptedSource = (): ScriptedSource => new ScriptedSource()
