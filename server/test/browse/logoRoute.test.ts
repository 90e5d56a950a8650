import sharp from 'sharp'
import { afterAll, expect, test } from 'vitest'
import { picture, startLogoHost } from './support/logoHost'
import { idOf, team } from './support/rows'
import { openShelf } from './support/shelf'

const host = await startLogoHost()
const shelf = await openShelf({ STEAM_API_URL: host.url })
await shelf.store({
  teams: [
    team('Ants', { logoSource: host.serve(await picture(300, 300)) }),
    team('Bees'),
    team('Cats', {
      logoSource: host.serve((response) => response.writeHead(404).end()),
    }),
    team('Dogs', { logoSource: 'no address' }),
  ],
})
afterAll(() => Promise.all([host.close(), shelf.close()]))

test("a team's logoUrl serves its logo, shrunk and cached for good", async () => {
  const { logoUrl } = (await shelf.json(`/teams/${idOf('Ants')}`)).team
  const { headers, rawPayload } = await shelf.get(`${logoUrl}&size=32`)
  expect(headers['content-type']).toBe('image/webp')
  expect(headers['cache-control']).toContain('immutable')
  expect(await sharp(rawPayload).metadata()).toMatchObject({ width: 48 })
})

test('an outdated version gets the current logo, but not for good', async () => {
  const reply = await shelf.get(`/teams/${idOf('Ants')}/logo?v=000000`)
  expect(reply.statusCode).toBe(200)
  expect(reply.headers['cache-control']).not.toContain('immutable')
})

test.each([
  ['Ants', '?size=big', 400, /^size: must be a number/],
  ['Nobody', '', 404, /no team/],
  ['Bees', '', 404, /has no logo/],
  ['Cats', '', 502, /answered 404/],
  ['Dogs', '', 502, /Invalid URL/],
])('the logo of %s%s is a %i', async (name, query, status, cause) => {
  const reply = await shelf.get(`/teams/${idOf(name)}/logo${query}`)
  expect(reply.statusCode).toBe(status)
  expect(reply.json().message).toMatch(cause)
})
