import { expect, test } from './support/fixtures'
import {
  cards,
  heading,
  RECENT,
  UPCOMING,
  watchRequests,
} from './support/lists'
import { openTab } from './support/matchScreen'
import { TABLET } from './support/screens'

const HOUR_MS = 3_600_000

test('acceptance check 11: a match finished 3 days ago is in Recent, and opens without polling', async ({
  page,
  source,
  standIn,
}) => {
  source.addFinishedMatch({ daysAgo: 3, score: [2, 1] })
  source.addFinishedMatch({ daysAgo: 16 })
  const site = await standIn()
  await site.waitForMatch(RECENT)
  await page.clock.install()
  await site.open()
  await openTab(page, 'Matches')
  await expect(page.getByText('No matches are scheduled yet')).toBeVisible()
  await page.getByRole('radio', { name: 'Recent' }).click()
  await expect(cards(page)).toHaveCount(1)

  const requests = watchRequests(page, /\/(matches|games|live)\b/)
  await cards(
    page,
    /Abyss Wardens versus Copper Foxes.*Final.*Series 2 to 1/,
  ).click()
  await expect(page).toHaveURL(/\/match\//)
  await expect(
    page.getByText('Final').filter({ visible: true }).first(),
  ).toBeVisible()
  await page.waitForLoadState('networkidle')
  const atOpening = [...requests]
  await page.clock.runFor(120_000)
  await page.evaluate(() => fetch('/health'))
  expect(atOpening).not.toEqual([])
  expect(requests).toEqual(atOpening)
})

for (const [timezoneId, dayShift] of [
  ['America/New_York', -1],
  ['Europe/Berlin', 0],
] as const) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId })

    test('case 27: a match at 02:00 UTC is listed once, under its local day', async ({
      page,
      source,
      standIn,
    }) => {
      const start = new Date(Date.now() + 120 * HOUR_MS)
      start.setUTCHours(2, 0, 0, 0)
      source.addMatch({ scheduledAt: start.getTime() })
      const site = await standIn()
      await site.waitForMatch(UPCOMING)
      await site.open('/schedule')

      const day = new Date(
        start.getTime() + dayShift * 24 * HOUR_MS,
      ).getUTCDate()
      const hour = Number(
        start.toLocaleString('en-GB', {
          timeZone: timezoneId,
          hour: 'numeric',
        }),
      )
      await expect(cards(page)).toHaveCount(1)
      await expect(
        heading(page, new RegExp(`^\\w{3} ${day} \\w{3}`)),
      ).toHaveCount(1)
      await expect(cards(page)).toContainText(
        new RegExp(`(${hour}|${hour % 12}):00`),
      )
    })
  })
}

test('Upcoming loads the next page at the end of the list, and again after a failure', async ({
  page,
  source,
  standIn,
  allowError,
}) => {
  allowError(/503/)
  for (let hour = 1; hour <= 35; hour++)
    source.addMatch({ scheduledAt: Date.now() + hour * HOUR_MS })
  const site = await standIn()
  await site.waitForMatch(UPCOMING)
  const requests = watchRequests(page, /\/matches\?/)
  await page.route(/cursor=/, (route) => route.fulfill({ status: 503 }), {
    times: 1,
  })
  await site.open('/schedule')
  await expect(cards(page).first()).toContainText('Abyss Wardens')
  expect(requests).toHaveLength(1)

  const scrollTo = (name: RegExp | string) =>
    expect(async () => {
      await cards(page).last().scrollIntoViewIfNeeded()
      await page.mouse.move(200, 400)
      await page.mouse.wheel(0, 2000)
      await expect(cards(page, name)).toBeVisible({ timeout: 200 })
    }).toPass()
  await scrollTo('Try again')
  await cards(page, 'Try again').click()
  await scrollTo(/Squad 69 versus Squad 70/)
})

test('a search leads to a Team page, whose live match moves and opens', async ({
  page,
  source,
  standIn,
}) => {
  const past = source.addFinishedMatch()
  const { teams } = past.plan
  const next = source.addMatch({ teams: [teams[0], source.addTeam()] })
  const site = await standIn()
  await site.waitForMatch(UPCOMING)
  await page.clock.install()
  await site.open('/find')
  const searches = watchRequests(page, /\/search\?/)
  const field = page.getByRole('searchbox')

  await field.fill('z')
  await page.clock.runFor(1000)
  await field.fill('zzz')
  await expect(page.getByText('No matches found')).toBeVisible()
  expect(searches).toHaveLength(1)

  await field.fill('foxes vs ABYSS')
  await expect(cards(page)).toHaveCount(1)
  await field.fill(' abýss ')
  await page.getByRole('link', { name: /Abyss Wardens/ }).click()
  await expect(heading(page, 'Upcoming')).toBeVisible()
  await expect(heading(page, 'Recent')).toBeVisible()

  const game = next.startGame()
  const { id } = await site.waitForMatch()
  const refetched = page.waitForEvent('requestfinished', (request) =>
    request.url().includes('/teams/'),
  )
  await page.clock.runFor(15_000)
  await refetched
  await expect(heading(page, 'Live')).toBeVisible()
  await expect(heading(page, 'Upcoming')).toBeHidden()

  const pageRequests = watchRequests(page, /\/teams\//)
  game.setKills({ radiant: 17, dire: 4 })
  await expect(async () => {
    await page.clock.runFor(15_000)
    await expect(cards(page, /Kills 17 to 4/)).toBeVisible({ timeout: 1000 })
  }).toPass()
  expect(pageRequests).toEqual([])
  await cards(page, /Abyss Wardens versus Night Herons/).click()
  await expect(page).toHaveURL(new RegExp(`/match/${id}`))
})

test('a League page shows what it last had when offline, and an unknown one says so', async ({
  page,
  context,
  source,
  standIn,
  allowError,
}) => {
  allowError(/404|ERR_INTERNET_DISCONNECTED/)
  source.addFinishedMatch()
  const site = await standIn()
  await site.waitForMatch(RECENT)
  await site.open('/league/999')
  await expect(page.getByText('This is no longer here.')).toBeVisible()

  await site.open(`/league/${source.league.id}`)
  await expect(heading(page, 'Harbor League')).toBeVisible()
  await context.setOffline(true)
  await expect(page.getByText(/Offline — last updated \d/)).toBeVisible()
  await expect(cards(page)).toHaveCount(1)
})

test('the featured event has its table, its matches by day and a Follow button', async ({
  page,
  source,
  standIn,
}) => {
  const league = source.addLeague({ isChampionship: true })
  const [abyss, foxes, herons] = [
    source.addTeam(),
    source.addTeam(),
    source.addTeam(),
  ]
  source.addFinishedMatch({
    league,
    teams: [abyss, foxes],
    bestOf: 2,
    score: [1, 1],
    daysAgo: 1,
  })
  source.addFinishedMatch({ league, teams: [herons, abyss] })
  source.addMatch({
    league,
    teams: [foxes, herons],
    scheduledAt: Date.now() + 24 * HOUR_MS,
  })
  const site = await standIn()
  await site.waitForMatch(UPCOMING)
  await site.open()
  await cards(page, /World Championship/).click()

  await expect(
    cards(page, '1. Night Herons. Wins 1, losses 0, draws 0'),
  ).toBeVisible()
  await expect(
    cards(page, '2. Copper Foxes. Wins 0, losses 0, draws 1'),
  ).toBeVisible()
  await expect(
    cards(page, '3. Abyss Wardens. Wins 0, losses 1, draws 1'),
  ).toBeVisible()
  await expect(heading(page, /^(.* · )?\w{3} \d+ \w{3}/)).toHaveText([
    /^Tomorrow/,
    /^Yesterday/,
    /^\w{3} \d/,
  ])

  await page.setViewportSize(TABLET)
  await expect(async () => {
    const table = await heading(page, 'Group A').boundingBox()
    const match = await cards(page).first().boundingBox()
    expect(match!.x).toBeGreaterThan(table!.x + 300)
  }).toPass({ timeout: 30_000 })

  await cards(page, 'Follow event').click()
  await expect(cards(page, 'Following event')).toBeVisible()
  await openTab(page, 'Following')
  await expect(
    page.getByRole('link', { name: /World Championship/ }),
  ).toBeVisible()
})

test("an open league's table shows forty teams, and more on a tap", async ({
  page,
  source,
  standIn,
}) => {
  const league = source.addLeague({ isChampionship: true })
  for (let n = 0; n < 25; n++)
    source.addMatch({
      league,
      teams: [
        source.addTeam({ tag: `A${n}` }),
        source.addTeam({ tag: `B${n}` }),
      ],
    })
  const site = await standIn()
  await site.waitForMatch(UPCOMING)
  await site.open()
  await page.getByText('Featured event').click()
  const teams = page.getByRole('button', { name: /Wins \d+, losses/ })
  await expect(teams).toHaveCount(40)
  await page.getByRole('button', { name: 'More teams (10)' }).click()
  await expect(teams).toHaveCount(50)
  await expect(page.getByText(/^More teams/)).toBeHidden()
})
