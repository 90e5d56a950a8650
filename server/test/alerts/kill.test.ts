import { expect, onTestFinished, test } from 'vitest'
import { spawnBackend } from '../support/backendProcess'
import { describeOnBothOnDisk } from '../support/databases'
import { addFollowers } from './support/fans'
import { eventually, startStandIn } from './support/standIn'

const FOLLOWERS = 25_000
/** Four calls of 1,000 can be under way. */
const MOST_LOST_TO_A_KILL = 4000

describeOnBothOnDisk('a killed sender', (newDatabase) => {
  test(
    'kill -9 at each step of a call to the relay repeats no push',
    { timeout: 300_000 },
    async () => {
      const { match, relay, env, backend } = await startStandIn(
        await newDatabase(),
      )
      const { db, onAir } = backend.context
      const followers = await addFollowers(db, FOLLOWERS, 'team/1001')
      // With the relay down, the alert waits in the outbox for the processes below.
      await relay.stop()
      match.startDraft()
      await eventually(() => expect(onAir.series(0)).toHaveLength(1))
      await backend.stop()
      await relay.restart()

      function spawn() {
        const child = spawnBackend({ env: { ...env, PORT: '0' } })
        onTestFinished(async () => void (await child.kill()))
        return child
      }
      const steps: Record<string, (kill: () => void) => unknown> = {
        connecting: (kill) => relay.server.once('connection', kill),
        awaitingTheAnswer: (kill) => relay.answers.push(kill),
        clearingTokens: (kill) =>
          relay.answers.push((reply, { recipients }) => {
            const invalidTokens = recipients.map(({ pushToken }) => pushToken)
            reply.end(JSON.stringify({ invalidTokens }), kill)
          }),
        releasingARefusedBatch: (kill) =>
          relay.answers.push((reply, call) => {
            relay.calls.splice(relay.calls.indexOf(call), 1)
            reply.writeHead(503).end(kill)
          }),
      }
      for (const killAtStep of Object.values(steps)) {
        const { child, exited } = spawn()
        killAtStep(() => child.kill('SIGKILL'))
        await exited
        // The dead backend's calls must not set off the next step.
        relay.server.closeAllConnections()
        expect(child.signalCode).toBe('SIGKILL')
      }

      const survivor = spawn()
      await eventually(() =>
        expect(relay.installIds().includes(followers.at(-1)!)).toBe(true),
      )
      await survivor.kill('SIGTERM')
      const pushed = relay.installIds()
      expect(new Set(pushed).size).toBe(pushed.length)
      expect(FOLLOWERS - pushed.length).toBeLessThanOrEqual(
        Object.keys(steps).length * MOST_LOST_TO_A_KILL,
      )
    },
  )
})
