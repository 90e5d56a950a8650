export const colors = {
  night: '#121212',
  card: '#1c1c1c',
  raised: '#2a2a2a',
  line: '#3a3a3a',
  ash: '#a8a8a8',
  silver: '#d6d6d6',
  white: '#ffffff',
  purple: '#a172f8',
  mint: '#72f8b9',
  coral: '#f87672',
  amber: '#f8b972',
  blue: '#7296f8',
  teal: '#72f8e4',
  pink: '#f872b9',
  yellow: '#f8f172',
} as const

/** A colour with an opacity from 0 to 1. */
export const faded = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')
