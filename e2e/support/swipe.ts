import type { Locator } from '@playwright/test'

const STEPS = 12

/** Drags a finger from the middle of an element. A mouse drag would also press it. */
export async function swipe(target: Locator, { dx = 0, dy = 0 }) {
  // Waits until the element is on screen and has stopped moving.
  await target.scrollIntoViewIfNeeded()
  const { x, y, width, height } = (await target.boundingBox())!
  const page = target.page()
  const session = await page.context().newCDPSession(page)
  for (let step = 0; step <= STEPS; step++) {
    const part = step / STEPS
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 + dx * part, y: y + height / 2 + dy * part },
      ],
    })
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  })
  await session.detach()
}
