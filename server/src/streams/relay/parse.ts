import HLS, { type types } from 'hls-parser'
import { originError, type Download } from './origin'

// Real casts break the standard in small ways, such as a segment over the target duration.
HLS.setOptions({ strictMode: false, silent: true })

export function parsePlaylist({
  bytes,
}: Download): types.MasterPlaylist | types.MediaPlaylist {
  const text = bytes.toString().trimStart()
  try {
    if (text.startsWith('#EXTM3U')) return HLS.parse(withoutTitles(text))
  } catch {
    // The parser's message can quote an address.
  }
  throw originError("The cast's playlist could not be read")
}

/** We drop segments' titles anyway, and the parser throws on one that is not ASCII. */
const withoutTitles = (text: string): string =>
  text.replace(/^(#EXTINF:[\d.]+).*$/gm, '$1,')

/** An address that can't be read stays as it is, to fail when it is fetched. */
export const absolute = (uri: string, base: string): string =>
  URL.canParse(uri, base) ? new URL(uri, base).href : uri
