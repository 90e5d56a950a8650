import { createRetrier } from './retrier'

beforeEach(() => jest.useFakeTimers({ now: 0 }))
afterEach(() => jest.useRealTimers())

function startFailingJob() {
  const seconds: number[] = []
  const job = async () => {
    seconds.push(Date.now() / 1000)
    throw new Error('down')
  }
  const retrier = createRetrier(() => {})
  retrier.start(job)
  return { seconds, retrier }
}

test('waits double from 2 s and stop growing at 5 min', async () => {
  const { seconds } = startFailingJob()
  await jest.advanceTimersByTimeAsync(1_200_000)
  const waits = seconds
    .slice(1)
    .map((second, index) => second - seconds[index]!)
  expect(waits).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300])
})

test('a wake runs at once and starts the back-off afresh', async () => {
  const { seconds, retrier } = startFailingJob()
  await jest.advanceTimersByTimeAsync(10_000)
  retrier.wake()
  await jest.advanceTimersByTimeAsync(5000)
  retrier.stop()
  await jest.advanceTimersByTimeAsync(600_000)
  expect(seconds).toEqual([0, 2, 6, 10, 12])
})

test('wakes during a run lead to one more run, after it', async () => {
  const seconds: number[] = []
  const retrier = createRetrier(() => {})
  retrier.start(() => {
    seconds.push(Date.now() / 1000)
    return new Promise((resolve) => setTimeout(resolve, 1000))
  })
  retrier.wake()
  retrier.wake()
  await jest.advanceTimersByTimeAsync(600_000)
  expect(seconds).toEqual([0, 1])
})
