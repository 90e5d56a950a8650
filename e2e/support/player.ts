import { expect, type Page } from '@playwright/test'
import { openTab } from './matchScreen'

/** The cast player on a page, as a fan reaches it. */
export function playerOf(page: Page) {
  const video = page.locator('video')
  const button = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true })
  const expanded = page.getByRole('group', { name: 'Video player' })
  const currentTime = () =>
    video.evaluate((element: HTMLVideoElement) => element.currentTime)

  /** The path of each request for media so far. */
  const fetched: string[] = []
  page.on('request', (request) => {
    const { pathname, search } = new URL(request.url())
    if (pathname.startsWith('/media/')) fetched.push(pathname + search)
  })

  async function expectPlaying() {
    let earliest = Infinity
    await expect
      .poll(async () => {
        const time = await currentTime()
        // A reload starts the time again.
        earliest = Math.min(earliest, time)
        return time - earliest
      }, 'playback to advance')
      .toBeGreaterThan(0.5)
  }

  async function choose(how: 'Watch' | 'Listen to', channel: string) {
    await openTab(page, 'Streams')
    await button(new RegExp(`^${how} ${channel}`)).click()
  }

  return {
    video,
    button,
    expanded,
    docked: page.getByRole('group', { name: 'Mini-player' }),
    bar: page.getByRole('group', { name: 'Audio player' }),
    fetched,
    /** How often the video has been started, which a break in playback adds to. */
    videoLoads: () =>
      fetched.filter((path) => path.includes('video.m3u8')).length,
    expectPlaying,
    choose,
    async start(how: 'Watch' | 'Listen to', channel: string) {
      await choose(how, channel)
      await expectPlaying()
    },
    /** Presses one of the controls over the video, which fade until a pointer moves there. */
    press: (name: string | RegExp) =>
      expect(async () => {
        await expanded.hover({ position: { x: 20, y: 60 } })
        await expanded.hover({ position: { x: 30, y: 60 } })
        await expanded
          .getByRole('button', { name, exact: true })
          .click({ timeout: 3000 })
      }).toPass(),
    expectUnloaded: () =>
      expect
        .poll(() => video.evaluate((it: HTMLVideoElement) => it.readyState))
        .toBe(0),
  }
}

/** Hides or shows the page, which is the web's way of going to the background. */
export const setInBackground = (page: Page, isHidden: boolean) =>
  page.evaluate((hidden) => {
    Object.defineProperty(document, 'visibilityState', {
      configurable: true,
      value: hidden ? 'hidden' : 'visible',
    })
    document.dispatchEvent(new Event('visibilitychange'))
  }, isHidden)
