import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { describe, expect, it, onTestFinished } from 'vitest'
import { packagePath } from '../../src/paths'
import { readEnvFile } from '../../src/runtime/envFile'
import { createLog } from '../../src/runtime/log'
import { parseSettings, SETTING_NAMES } from '../../src/runtime/settings'
import { readFileSync } from 'node:fs'

async function settingsOfFile(content: string | Buffer) {
  const folder = await mkdtemp(join(tmpdir(), 'lmt-env-'))
  onTestFinished(() => rm(folder, { recursive: true }))
  await writeFile(join(folder, '.env'), content)
  return parseSettings(await readEnvFile(join(folder, '.env')))
}

describe('settings', () => {
  it.each([
    ['PORT', 'eighty'],
    ['PORT', '65536'],
    ['PORT', '3000.5'],
    ['HOST', 'my host'],
    ['DATABASE_URL', 'mysql://user:hunter2@db'],
    ['STEAM_API_KEY', 'hunter2 hunter2'],
    ['STEAM_API_URL', 'api.steampowered.com'],
    ['STEAM_API_URL', 'https://proxy.example?key=hunter2'],
    ['PUSH_WEBHOOK_URL', 'ftp://hunter2.example'],
    ['SOURCE_POLL_MS', '5s'],
    ['SOURCE_POLL_MS', '999'],
    ['TWITCH_CLIENT_ID', 'alone'],
    ['TWITCH_CLIENT_SECRET', 'hunter2'],
    ['FEATURED_LEAGUE_ID', 'TI'],
    ['MEDIA_RESOLVER', './no/such/program'],
    ['LOG_LEVEL', 'loud'],
  ])(
    'refuses %s=%s in one line that names it and repeats no value',
    (name, value) => {
      const parse = () => parseSettings({ [name]: value })
      expect(parse).toThrow(new RegExp(`^[^\\n]*${name}[^\\n]*$`))
      expect(parse).toThrow(/^(?!.*hunter2)/)
    },
  )

  it('allows fast polls of a server other than Valve', () => {
    const fast = {
      SOURCE_POLL_MS: '20',
      STEAM_API_URL: 'http://127.0.0.1:4700',
    }
    expect(parseSettings(fast).SOURCE_POLL_MS).toBe(20)
    const valve = { ...fast, STEAM_API_URL: 'http://API.steampowered.com/' }
    expect(() => parseSettings(valve)).toThrow('SOURCE_POLL_MS')
  })
})

describe('a .env file', () => {
  const clean = parseSettings({
    STEAM_API_KEY: 'abc',
    PORT: '81',
    STEAM_API_URL: 'http://proxy.example',
  })

  it.each([
    '\ufeffSTEAM_API_KEY=abc\r\nPORT=81\r\nSTEAM_API_URL=http://proxy.example\r\n',
    `STEAM_API_KEY = "abc" \n  PORT= ' 81 '\nSTEAM_API_URL=http://proxy.example/`,
    'export STEAM_API_KEY=abc # mine\n\nPORT=81\nHOST=\nDATABASE_URL=""\nSTEAM_API_URL=http://proxy.example//',
    'steam_api_key=abc\nPort=81\nSTEAM_API_URL=http://proxy.example',
  ])('reads like a clean one: %j', async (text) => {
    expect(await settingsOfFile(text)).toEqual(clean)
  })

  it('is refused in UTF-16, where it would silently set nothing', async () => {
    const bytes = Buffer.from('\ufeffSTEAM_API_KEY=abc', 'utf16le')
    await expect(settingsOfFile(bytes)).rejects.toThrow(
      'must be saved as UTF-8',
    )
  })

  it('has an example that names every setting, and changes none', async () => {
    const example = readFileSync(packagePath('.env.example'), 'utf8')
    for (const name of SETTING_NAMES) expect(example).toContain(`${name}=`)
    expect(await settingsOfFile(example)).toEqual(parseSettings({}))
  })
})

it('keeps secrets, and the rows that database errors quote, out of the log', () => {
  const STEAM_API_KEY = '0123456789ABCDEF0123456789ABCDEF'
  const lines: string[] = []
  const log = createLog(parseSettings({ STEAM_API_KEY }), {
    write: (line) => lines.push(line),
  })
  const err = Object.assign(new Error(`GET /?key=${STEAM_API_KEY}`), {
    detail: 'a-push-token',
  })
  log.error({ err }, 'Failed')
  expect(JSON.parse(lines[0]!)).toMatchObject({
    level: 'error',
    msg: 'Failed',
    err: { message: 'GET /?key=…' },
  })
  expect(lines[0]).not.toMatch(/0123456789|a-push-token/)
})
