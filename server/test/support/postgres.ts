import {
  execFile,
  execFileSync,
  spawn,
  type ChildProcess,
} from 'node:child_process'
import { once } from 'node:events'
import { chown, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { freePort } from './freePort'
import { findProgram } from './programs'
import { tether } from './tether'
import { until } from './until'

export const POSTGRES_PROGRAMS = [
  'initdb',
  'postgres',
  'pg_isready',
  'createdb',
]
const FAST_SHUTDOWN = 'SIGINT'

/** PostgreSQL refuses to run as root. */
function ordinaryUser() {
  if (process.getuid?.() !== 0) return undefined
  const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']))
  return { uid: id('-u'), gid: id('-g') }
}

/** A PostgreSQL server of its own, on loopback. */
export async function startPostgres() {
  const folder = await mkdtemp(join(tmpdir(), 'lmt-postgres-'))
  const user = ordinaryUser()
  if (user) await chown(folder, user.uid, user.gid)
  const port = await freePort()
  const env = {
    PATH: process.env.PATH,
    LC_ALL: 'C',
    PGDATA: join(folder, 'data'),
    PGHOST: '127.0.0.1',
    PGPORT: String(port),
    PGUSER: 'tracker',
  }
  const options = { ...user, env, cwd: folder }
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(findProgram(program)!, args, options)

  let server: ChildProcess
  async function start() {
    const args = ['-h', env.PGHOST, '-k', '', '-c', 'fsync=off']
    server = spawn(findProgram('postgres')!, args, {
      ...options,
      stdio: 'ignore',
    })
    tether(server, FAST_SHUTDOWN)
    await until(() => run('pg_isready'))
  }
  async function stop() {
    if (server.kill(FAST_SHUTDOWN)) await once(server, 'exit')
  }

  await run(
    'initdb',
    '-U',
    env.PGUSER,
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-sync',
  )
  await start()
  let databases = 0
  return {
    start,
    stop,
    /** The DATABASE_URL of a new, empty database. */
    async createDatabase() {
      const name = `test${++databases}`
      await run('createdb', name)
      return `postgres://${env.PGUSER}@127.0.0.1:${port}/${name}`
    },
    async close() {
      await stop()
      await rm(folder, { recursive: true })
    },
  }
}

export type Postgres = Awaited<ReturnType<typeof startPostgres>>
