import deburr from 'lodash/deburr'

/** Lower case without accents or full-width forms, so that text compares as people read it. */
export const plainText = (text: string): string =>
  deburr(text.normalize('NFKD').replace(/\p{M}/gu, '')).toLowerCase()

/** Letters and digits alone: "Na`Vi", "NA'VI" and "navi" share one key. */
export const searchKey = (text: string): string =>
  plainText(text).replace(/[^\p{L}\p{N}]/gu, '')
