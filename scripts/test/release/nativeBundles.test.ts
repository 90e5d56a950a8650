import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { runExpo } from '../../support/expo'

const DOM_ONLY =
  /^\/app\/.*\.web\.tsx?$|node_modules\/(react-dom|react-native-web|hls\.js)\//
const TOO_HEAVY = /node_modules\/(zod\/|lodash\/lodash\.js|date-fns\/index\.)/
const NOT_ON_HERMES =
  /\.toSorted\(|\b(Object|Map)\.groupBy\(|Array\.fromAsync\(/

// Hermes' compiler, which also rejects syntax that it lacks, has no build for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64'

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let outputDir: string
  let modules: { path: string; code: string }[]

  const pathsMatching = (pattern: RegExp, field: 'path' | 'code') =>
    modules
      .filter((module) => pattern.test(module[field]))
      .map(({ path }) => path)

  beforeAll(async () => {
    outputDir = await mkdtemp(join(tmpdir(), 'lmt-export-'))
    await runExpo([
      'export',
      `--platform=${platform}`,
      `--output-dir=${outputDir}`,
      '--source-maps',
      ...(canCompile ? [] : ['--no-bytecode']),
    ])
    const files = await readdir(outputDir, { recursive: true })
    const mapPath = join(
      outputDir,
      files.find((file) => file.endsWith('.map'))!,
    )
    const { sources, sourcesContent } = JSON.parse(
      await readFile(mapPath, 'utf8'),
    )
    modules = sources.map((path: string, index: number) => ({
      path,
      code: sourcesContent[index],
    }))
  })

  afterAll(() => rm(outputDir, { recursive: true }))

  it('holds the app and the shared core', () => {
    expect(pathsMatching(/app\/App\.tsx$/, 'path')).toHaveLength(1)
    expect(pathsMatching(/core\/src\/feed\/fold\.ts$/, 'path')).toHaveLength(1)
  })

  it('holds no DOM-only code', () => {
    expect(pathsMatching(DOM_ONLY, 'path')).toEqual([])
  })

  it('holds no library that is imported only for its types or its parts', () => {
    expect(pathsMatching(TOO_HEAVY, 'path')).toEqual([])
  })

  it('calls nothing that Hermes lacks, libraries included', () => {
    expect(pathsMatching(NOT_ON_HERMES, 'code')).toEqual([])
  })
})
