#!/usr/bin/env node
// A MEDIA_RESOLVER that looks channels up in a file: the one that CHANNELS_FILE names, or else
// channels.json beside this program. The file is read on every run, so edits need no restart.
import { readFileSync } from 'node:fs'

const file =
  process.env.CHANNELS_FILE ?? new URL('channels.json', import.meta.url)
const playlists = JSON.parse(readFileSync(file, 'utf8').trim())
const channel = process.argv[2]

const [, url] =
  Object.entries(playlists).find(
    ([login]) => login.trim().toLowerCase() === channel,
  ) ?? []

if (url) console.log(url)
else {
  console.error(`No playlist for ${channel} in ${file}`)
  process.exitCode = 1
}
