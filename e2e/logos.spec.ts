import { picture, startLogoHost } from '../server/test/browse/support/logoHost'
import { expect, test } from './support/fixtures'
import { cards, UPCOMING, watchRequests } from './support/lists'
import { openTab } from './support/matchScreen'

test('logos come from the backend, and none is fetched under data saver', async ({
  page,
  source,
  standIn,
}) => {
  const host = await startLogoHost()
  const logoSource = host.serve(await picture(300, 300))
  const teams = [source.addTeam({ logoSource }), source.addTeam()] as const
  source.addMatch({ teams: [...teams] })
  const site = await standIn({ STEAM_API_URL: host.url })
  await site.waitForMatch(UPCOMING)
  const logos = watchRequests(page, /logo/)
  async function toggleDataSaver() {
    await openTab(page, 'Settings')
    await page.getByRole('switch', { name: /Data saver/ }).click()
    await openTab(page, 'Matches')
  }

  await site.open()
  await toggleDataSaver()
  await expect(cards(page)).toContainText('ABY')
  expect(logos).toEqual([])

  await toggleDataSaver()
  await expect(cards(page).locator('img')).toHaveJSProperty('naturalWidth', 48)
  await expect(cards(page)).toContainText('COP')
  expect(logos.filter((url) => !url.startsWith(site.url))).toEqual([])
  expect(host.hits(logoSource)).toBe(1)
  await host.close()
})
