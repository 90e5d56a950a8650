import { plainText } from '@lmt/core/text/words'

/** Scripts written without spaces. Each character is a word, and joining finds the names. */
const UNSPACED = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}`

const WORD = new RegExp(
  [
    String.raw`[\p{sc=Latin}\p{N}]+`,
    String.raw`[\p{sc=Cyrillic}\p{N}]+`,
    `[${UNSPACED}]`,
    String.raw`[^\P{L}\p{sc=Latin}\p{sc=Cyrillic}${UNSPACED}]+`,
  ].join('|'),
  'gu',
)

/** Not the "!" of "GG!Spirit" or "!!!OG", which only shouts. */
const COMMAND_OR_MENTION = /(?<![\p{L}\p{N}!])![\p{L}\p{N}_]+|@\w+/gu

/** Words end at anything but a letter or digit, and where the script changes. */
export const nameWords = (name: string): string[] =>
  plainText(name).match(WORD) ?? []

/** "vs" ends a word too, as in "OGvsSpirit". A name that holds it is joined up again. */
export const titleWords = (title: string): string[] =>
  plainText(title)
    .replace(COMMAND_OR_MENTION, ' ')
    .replaceAll('vs', ' vs ')
    .match(WORD) ?? []
