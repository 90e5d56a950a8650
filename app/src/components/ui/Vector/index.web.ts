// The browser's own elements take the same props.
export const Circle = 'circle'
export const Defs = 'defs'
export const LinearGradient = 'linearGradient'
export const Path = 'path'
export const Stop = 'stop'
export const Svg = 'svg'
