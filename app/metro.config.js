const { getDefaultConfig } = require('expo/metro-config')
const { version } = require('../package.json')

const config = getDefaultConfig(__dirname)

// The web build inlines app.config.ts, and Metro's cache would not notice these change.
config.cacheVersion = `${version} ${process.env.API_URL ?? ''}`

module.exports = config
