import { glyphCodes, glyphFont } from '../../../generated/glyphs'
import { iconSet } from '../../ui/Icon/iconSet'

export const { Letter: Glyph, load: loadGlyphs } = iconSet<string>(
  'glyphs',
  glyphCodes,
  glyphFont,
)
