import type { CastOffer } from '@lmt/core/api/streams'
import findLast from 'lodash/findLast'
import uniqBy from 'lodash/uniqBy'

export type Quality = CastOffer['videos'][number]

export const DEFAULT_HEIGHT = 480
export const DATA_SAVER_HEIGHT = 360

/** Twitch's usual rates, which stand for a cast's own until it has been resolved. */
export const USUAL_OFFER = {
  videos: [
    { height: 160, kbps: 230 },
    { height: 360, kbps: 630 },
    { height: 480, kbps: 1430 },
    { height: 720, kbps: 3420 },
    { height: 1080, kbps: 9150 },
  ],
  audioKbps: 160,
} satisfies CastOffer

/** The best that the backend relays under a cap: with nothing small enough, the lowest. */
export const qualityUpTo = (
  { videos }: CastOffer,
  maxHeight: number,
): Quality | undefined =>
  findLast(videos, ({ height }) => height <= maxHeight) ?? videos[0]

/** Best first, one for each height. */
export const qualityChoices = ({ videos }: CastOffer): Quality[] =>
  uniqBy([...videos].reverse(), 'height').filter(({ height }) => height > 0)

export const megabytesAnHour = (kbps: number): number =>
  Math.round((kbps * 3600) / 8 / 1000)
