// The React Compiler memoises what redraws with every poll. It assumes a pure render,
// which the hooks that follow the clock or drive the player do not have.
// The primitives get new props whenever they are drawn, so they have nothing to keep.
const COMPILED =
  /src[\\/](components[\\/](match|items|ui(?![\\/](Box|Glide|Scroll|Text|Touchable)))|screens[\\/]MatchDetail|hooks[\\/]useMatch(Edge|View))/

module.exports = {
  presets: [
    [
      'babel-preset-expo',
      { 'react-compiler': { sources: (path) => COMPILED.test(path) } },
    ],
  ],
}
