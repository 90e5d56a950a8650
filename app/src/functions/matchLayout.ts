export type MatchTab = 'scoreboard' | 'map' | 'log' | 'graphs' | 'streams'

const TWO_COLUMNS_FROM = 700
const SHORT_BELOW = 500
const TALL_FROM = 1050
/** Below this, a phone folds the header to leave the tabs some room. */
const ROOMY_FROM = 640

export interface MatchLayout {
  /** The map and graphs stand beside the tabs instead of among them. */
  hasOverview: boolean
  /** The scoreboard stands above the tabs instead of among them. */
  pinsScoreboard: boolean
  headerAboveOverview: boolean
  /** What the header shows of the draft. */
  draft: 'whole' | 'bans' | 'none'
  tabs: MatchTab[]
}

export function matchLayout(
  width: number,
  height: number,
  cast: 'none' | 'audio' | 'expanded' | 'docked',
): MatchLayout {
  const hasVideo = cast === 'expanded' || cast === 'docked'
  const isShort = height < SHORT_BELOW
  const hasOverview = width >= TWO_COLUMNS_FROM || (isShort && width > height)
  const pinsScoreboard = hasOverview && height >= TALL_FROM
  const sharesHeight = !hasOverview && hasVideo
  const isCramped = cast === 'expanded' && !hasOverview && height < ROOMY_FROM
  // On a short screen, a cast leaves the overview too little room to be the only map.
  const tabs: MatchTab[] =
    hasOverview && !(isShort && cast !== 'none')
      ? ['scoreboard', 'log', 'streams']
      : ['scoreboard', 'map', 'log', 'graphs', 'streams']
  return {
    hasOverview,
    pinsScoreboard,
    headerAboveOverview: hasOverview && isShort && cast !== 'expanded',
    draft: isCramped
      ? 'none'
      : sharesHeight || height < ROOMY_FROM
        ? 'bans'
        : 'whole',
    tabs: pinsScoreboard ? tabs.slice(1) : tabs,
  }
}
