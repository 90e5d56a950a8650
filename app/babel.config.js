// The React Compiler memoises what redraws with every poll. It assumes a pure render,
// which the hooks that follow the clock or drive the player do not have.
const COMPILED =
  /src[\\/](components[\\/](match|items|ui)|screens[\\/]MatchDetail|hooks[\\/]useMatchView)/

module.exports = {
  presets: [
    [
      'babel-preset-expo',
      { 'react-compiler': { sources: (path) => COMPILED.test(path) } },
    ],
  ],
}
