import type { Cell } from '@lmt/core/maps/mapFile'
import { StyleSheet, type ViewStyle } from 'react-native'
import { colors, faded } from '../../../colors'
import { RADIUS, theme } from '../../../themes'

export const terrainColors = {
  edge: '#151917',
  radiantHalf: '#1d3127',
  direHalf: '#33262b',
  radiantBase: faded(theme.radiant, 0.13),
  direBase: faded(theme.dire, 0.15),
  highGround: faded(colors.white, 0.05),
  lowGround: faded(colors.night, 0.25),
  river: '#23496b',
  forests: faded(colors.night, 0.42),
  lanes: faded(colors.white, 0.11),
}

export const squareAt = (
  { x, y }: Cell,
  cells: number,
  scale: number,
): ViewStyle => ({
  left: (x - cells / 2) * scale,
  top: (y - cells / 2) * scale,
  width: cells * scale,
  height: cells * scale,
})

export const styles = StyleSheet.create({
  map: {
    alignSelf: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: terrainColors.edge,
  },
  spot: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  building: { borderWidth: 1, borderColor: colors.night },
  tower: { borderRadius: 99 },
  barracks: { borderRadius: 1 },
  ancient: { borderRadius: 2, transform: [{ rotate: '45deg' }] },
  marker: { position: 'absolute', left: 0, top: 0 },
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    backgroundColor: faded(colors.night, 0.85),
  },
  // Round for Radiant and square for Dire, so that colour is not the only cue.
  radiant: { borderColor: theme.radiant, borderRadius: 99 },
  dire: { borderColor: theme.dire, borderRadius: 7 },
  stamp: {
    position: 'absolute',
    // Behind Radiant's fountain, where no hero goes.
    left: 2,
    bottom: 2,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: faded(colors.night, 0.85),
  },
})
