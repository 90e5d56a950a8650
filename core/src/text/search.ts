/** In characters. */
export const SHORTEST_SEARCH = 2
export const LONGEST_SEARCH = 100

export const isSearchable = (text: string): boolean =>
  [...text.trim()].length >= SHORTEST_SEARCH
