import sharp from 'sharp'
import { afterAll, describe, expect, test } from 'vitest'
import { createLogoCache } from '../../src/browse/logos/cache'
import { isLogoHost } from '../../src/browse/logos/hosts'
import { picture, startLogoHost } from './support/logoHost'

describe('the host rule', () => {
  const settings = {
    STEAM_API_URL: 'https://api.steampowered.com',
    DOTA_WEB_API_URL: 'http://mirror.example:8080/webapi',
  }

  test.each([
    'https://cdn.steamusercontent.com/ugc/1/AB/',
    'http://cloud-3.steamusercontent.com/ugc/1/AB/',
    'https://steamusercontent-a.akamaihd.net/ugc/1/AB/',
    'https://CDN.cloudflare.steamstatic.com:443/teams/2163.png',
    'http://mirror.example:8080/logos/1.png',
  ])('allows %s', (url) =>
    expect(isLogoHost(new URL(url), settings)).toBe(true),
  )

  test.each([
    'https://logos.example/a.png',
    'https://notsteamstatic.com/a.png',
    'https://steamstatic.com.example/a.png',
    'https://steamstatic.com@logos.example/a.png',
    'https://user:word@cdn.steamstatic.com/a.png',
    'https://cdn.steamstatic.com:8443/a.png',
    'https://other-a.akamaihd.net/a.png',
    'http://mirror.example:8081/a.png',
    'ftp://cdn.steamstatic.com/a.png',
    'data:image/png;base64,AAAA',
  ])('refuses %s', (url) =>
    expect(isLogoHost(new URL(url), settings)).toBe(false),
  )
})

describe('the cache', async () => {
  const [valve, stranger] = [await startLogoHost(), await startLogoHost()]
  afterAll(() => Promise.all([valve.close(), stranger.close()]))
  const settings = { STEAM_API_URL: valve.url, DOTA_WEB_API_URL: valve.url }
  const logo = createLogoCache(settings, 30_000)
  const png = await picture(500, 250)
  const redirect = (location) => (response) =>
    response.writeHead(302, { location }).end()

  test('one download serves many viewers, each at the next fixed size', async () => {
    const source = valve.serve(png)
    const images = await Promise.all(
      [1, 48, 49, 96, 192, 900].map((size) => logo(source, size)),
    )
    const shapes = await Promise.all(
      images.map((image) => sharp(image).metadata()),
    )
    expect(shapes.map(({ width }) => width)).toEqual([48, 48, 96, 96, 192, 192])
    expect(shapes[0]).toMatchObject({ format: 'webp', height: 24 })
    await logo(source, 48)
    expect(valve.hits(source)).toBe(1)
  })

  test('a redirect is followed only to an allowed host', async () => {
    const elsewhere = stranger.serve(png)
    await expect(
      logo(valve.serve(redirect(valve.serve(png))), 48),
    ).resolves.toBeInstanceOf(Buffer)
    await expect(logo(valve.serve(redirect(elsewhere)), 48)).rejects.toThrow(
      "Valve's hosts",
    )
    await expect(logo(elsewhere, 48)).rejects.toThrow("Valve's hosts")
    expect(stranger.hits(elsewhere)).toBe(0)
  })

  test.each([
    ['an endless redirect', redirect('?again'), /redirects more than/],
    ['a huge file', Buffer.alloc(5_000_000), /over 4000000 bytes/],
    ['a page', Buffer.from('<html>Not found</html>'), /unsupported image/],
    [
      'a vector image',
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
      /unsupported image/,
    ],
    ['too many pixels', await picture(4200, 4200), /pixel limit/],
  ])('refuses %s', (_, reply, reason) =>
    expect(logo(valve.serve(reply), 48)).rejects.toThrow(reason),
  )

  test('gives up on a host that stalls', async () => {
    const stalling = valve.serve((response) =>
      response.write(png.subarray(0, 9)),
    )
    await expect(createLogoCache(settings, 50)(stalling, 48)).rejects.toThrow(
      /timeout/,
    )
  })

  test('a failing host is not asked again for every viewer', async () => {
    const source = valve.serve((response) => response.writeHead(503).end())
    await expect(logo(source, 48)).rejects.toThrow('answered 503')
    await expect(logo(source, 96)).rejects.toThrow('answered 503')
    expect(valve.hits(source)).toBe(1)
  })
})
