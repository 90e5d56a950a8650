import type { MatchSource } from '../../sources/source'
import type { IngestStore } from '../store'
import type { Job } from './job'
import {
  leaguesJob,
  liveGamesJob,
  proNamesJob,
  seriesLinksJob,
} from './periodic'
import { resultsJob } from './results'
import { schedulesJob } from './schedules'
import { teamsJob } from './teams'

/** In the order that lets each use what the ones before it found. `pollMs` is the time between polls. */
export const createJobs = (
  source: MatchSource,
  store: IngestStore<unknown>,
  pollMs: number,
): Job[] => [
  proNamesJob(source),
  leaguesJob(source),
  schedulesJob(source, store, pollMs),
  liveGamesJob(source),
  seriesLinksJob(source),
  resultsJob(source, pollMs),
  teamsJob(source, pollMs),
]
