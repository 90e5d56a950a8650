import fc from 'fast-check'
import { expect, test } from 'vitest'
import { masterPlaylist } from '../../src/streams/relay/masters'
import { readRenditions } from '../../src/streams/relay/renditions'
import { readWindow } from '../../src/streams/relay/window'

const ORIGIN = 'https://origin.test/signed'

const MASTER_LINES = [
  `#EXT-X-SESSION-DATA:DATA-ID="a",URI="${ORIGIN}"`,
  `#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="${ORIGIN}",NAME="${ORIGIN}",URI="${ORIGIN}"`,
  `#EXT-X-STREAM-INF:BANDWIDTH=9,RESOLUTION=16x9,CODECS="avc1,mp4a",AUDIO="${ORIGIN}"`,
  '#EXT-X-STREAM-INF:BANDWIDTH=1,CODECS="mp4a.40.2"',
  `#EXT-X-I-FRAME-STREAM-INF:BANDWIDTH=1,URI="${ORIGIN}"`,
]
const MEDIA_LINES = [
  '#EXT-X-TARGETDURATION:2',
  '#EXT-X-MEDIA-SEQUENCE:12',
  `#EXTINF:2.0,${ORIGIN}`,
  '#EXT-X-BYTERANGE:10@4',
  '#EXT-X-DISCONTINUITY',
  `#EXT-X-MAP:URI="${ORIGIN}",BYTERANGE="8@0"`,
  `#EXT-X-KEY:METHOD=AES-128,URI="${ORIGIN}",IV=0x000102030405060708090a0b0c0d0e0f`,
  `#EXT-X-PART:DURATION=1,URI="${ORIGIN}"`,
  `#EXT-X-PRELOAD-HINT:TYPE=PART,URI="${ORIGIN}"`,
  `#EXT-X-PREFETCH:${ORIGIN}`,
  '#EXT-X-ENDLIST',
]

/** Real tags and addresses in any order, some of them cut short. */
function playlistsOf(tags) {
  const line = fc.constantFrom(...tags, ORIGIN, 'near.ts', 'http://[')
  const cut = fc
    .tuple(line, fc.nat(90))
    .map(([text, end]) => text.slice(0, end))
  return fc
    .array(fc.oneof(line, line, cut), { maxLength: 40, size: 'max' })
    .map((lines) => ({
      url: ORIGIN,
      bytes: Buffer.from(['#EXTM3U', ...lines].join('\n')),
    }))
}

test.each([
  [
    'master',
    MASTER_LINES,
    async (file) => masterPlaylist(readRenditions(file).videos),
  ],
  [
    'media',
    MEDIA_LINES,
    async (file) => (await readWindow(file, async () => 'own')).text,
  ],
])(
  'a damaged %s playlist is refused or rewritten, and never shows the origin',
  (_kind, tags, rewrite) =>
    fc.assert(
      fc.asyncProperty(playlistsOf(tags), async (file) => {
        const shown = await rewrite(file).catch((error) => {
          expect(error).toMatchObject({ status: 502 })
          return error.message
        })
        expect(shown).not.toMatch(/origin\.test|undefined|NaN/)
      }),
      { numRuns: 2000 },
    ),
)
