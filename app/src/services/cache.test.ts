import AsyncStorage from '@react-native-async-storage/async-storage'
import { clearCache, keepCacheSaved, restoreCache } from './cache'
import { queryClient } from './queries'

jest.useFakeTimers()
keepCacheSaved()
afterEach(clearCache)

async function reply(key, data) {
  queryClient.setQueryData([key], data)
  await jest.advanceTimersByTimeAsync(5000)
}

test('the newest replies come back after a restart, with their times', async () => {
  for (let n = 0; n < 70; n++) await reply(`reply ${n}`, { n })
  const savedAt = queryClient.getQueryState(['reply 69']).dataUpdatedAt
  queryClient.clear()
  await restoreCache()

  expect(await AsyncStorage.getAllKeys()).toHaveLength(60)
  expect(queryClient.getQueryData(['reply 9'])).toBeUndefined()
  expect(queryClient.getQueryState(['reply 69'])).toMatchObject({
    data: { n: 69 },
    dataUpdatedAt: savedAt,
  })
})

test('large replies push out old ones, and never anything else that is stored', async () => {
  await AsyncStorage.setItem('follows', '[]')
  for (const key of ['a', 'b', 'c']) await reply(key, 'x'.repeat(400_000))
  expect(await AsyncStorage.getAllKeys()).toEqual([
    'follows',
    'cache:["b"]',
    'cache:["c"]',
  ])
})

test('a damaged entry is dropped alone', async () => {
  await reply('good', 1)
  await AsyncStorage.setItem('cache:bad', '{"format":')
  queryClient.clear()
  await restoreCache()
  expect(queryClient.getQueryData(['good'])).toBe(1)
  expect(await AsyncStorage.getItem('cache:bad')).toBeNull()
})
