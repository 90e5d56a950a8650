import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, it, onTestFinished } from 'vitest'
import { describeOnBoth } from '../support/databases'
import { Story } from '../store/story'
import { openTestContext } from '../support/backend'

describeOnBoth('demo data and real data', (newDatabase) => {
  it('never mix, and each outlives a restart', async () => {
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'lmt-data-'))
    onTestFinished(() => rm(DATA_DIR, { recursive: true }))
    const env = { DATA_DIR, ...(await newDatabase()) }
    async function addAndList(isDemo: boolean, story: Story) {
      const { commit, store, close } = await openTestContext({ env, isDemo })
      await commit({ matches: [story.change()] })
      await store.catchUp()
      await close()
      return new Set(store.board.matches.keys())
    }
    const [demo, real, laterDemo] = [new Story(), new Story(), new Story()]
    expect(await addAndList(true, demo)).toEqual(new Set([demo.id]))
    expect(await addAndList(false, real)).toEqual(new Set([real.id]))
    expect(await addAndList(true, laterDemo)).toEqual(
      new Set([demo.id, laterDemo.id]),
    )
  })
})
