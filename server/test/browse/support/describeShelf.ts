import { beforeAll } from 'vitest'
import { describeOnBoth } from '../../support/databases'
import { openShelf } from './shelf'

/** Runs a suite on each database, with a shelf that holds `contents`. */
export function describeShelf(name, contents, suite) {
  describeOnBoth(name, (newDatabase) => {
    const shelf = {}
    beforeAll(async () => {
      Object.assign(shelf, await openShelf(await newDatabase()))
      await shelf.store(contents)
      return shelf.close
    })
    suite(shelf)
  })
}
