// The React Compiler memoises what redraws with every poll. It assumes a pure render,
// which hooks that read the clock and the player's native objects are not.
const COMPILED =
  /src[\\/](components[\\/](match|items|ui)|screens[\\/]MatchDetail)[\\/]/

module.exports = {
  presets: [
    [
      'babel-preset-expo',
      { 'react-compiler': { sources: (path) => COMPILED.test(path) } },
    ],
  ],
}
