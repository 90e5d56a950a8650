import { FEEDS_NEED, hasFeeds } from './feedPlayer'
import { describeWith } from './needs'

// Benchmarks and browser tests import feedPlayer.ts itself, which loads no test runner.
export * from './feedPlayer'

export const describeWithFeeds = describeWith({ [FEEDS_NEED]: hasFeeds })
