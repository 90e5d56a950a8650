// Draws the app's icons into app/assets: a lead graph that swings across its axis and ends on a live dot.
import sharp from 'sharp'

const BACKGROUND = '#121212'
const PALETTE = { accent: '#a172f8', radiant: '#72f8b9', dire: '#f87672' }
const WHITE = { accent: '#fff', radiant: '#fff', dire: '#fff' }

/** On a square from -50 to 50. It fits a circle of radius 50. */
function mark({ accent, radiant, dire }: typeof PALETTE): string {
  return `
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      <path d="M44.6 -9.5 A45.6 45.6 0 1 1 14.1 -43.4" stroke="${accent}" stroke-width="8" />
      <path d="M-27 3 L-16 19 L-6 3" stroke="${dire}" stroke-width="8.5" />
      <path d="M-6 3 L2 -11 L11 1 L23 -17" stroke="${radiant}" stroke-width="8.5" />
    </g>
    <circle cx="33.5" cy="-31" r="8.5" fill="${radiant}" />`
}

const GLOW = `
  <radialGradient id="glow" cx="0.3" cy="0.15" r="1">
    <stop stop-color="#35235a" /><stop offset="1" stop-color="${BACKGROUND}" />
  </radialGradient>`

const tile = (radius: number): string =>
  `${GLOW}<rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="url(#glow)" />`

const scaled = (scale: number, palette = PALETTE): string =>
  `<g transform="scale(${scale})">${mark(palette)}</g>`

// Android's launchers may crop an adaptive icon to a circle of 61% of its width.
const ICONS = {
  icon: { size: 1024, drawing: tile(0) + scaled(0.68) },
  'adaptive-icon': { size: 1024, drawing: scaled(0.48) },
  'monochrome-icon': { size: 1024, drawing: scaled(0.48, WHITE) },
  splash: { size: 512, drawing: scaled(0.62) },
  favicon: { size: 96, drawing: tile(22) + scaled(0.82) },
}

for (const [name, { size, drawing }] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-50 -50 100 100">${drawing}</svg>`
  const image = sharp(Buffer.from(svg))
  // The App Store refuses an icon with an alpha channel.
  if (name === 'icon') image.removeAlpha()
  await image.png({ compressionLevel: 9 }).toFile(`app/assets/${name}.png`)
}
