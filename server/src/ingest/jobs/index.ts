import type { Job, JobOptions } from './job'
import {
  leaguesJob,
  liveGamesJob,
  proNamesJob,
  seriesLinksJob,
} from './periodic'
import { resultsJob } from './results'
import { schedulesJob } from './schedules'
import { teamsJob } from './teams'

/** In the order that lets each use what the ones before it found. */
export const createJobs = (options: JobOptions): Job[] =>
  [
    proNamesJob,
    leaguesJob,
    schedulesJob,
    liveGamesJob,
    seriesLinksJob,
    resultsJob,
    teamsJob,
  ].map((create) => create(options))
