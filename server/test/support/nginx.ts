import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { packagePath } from '../../src/paths'
import { clientOf } from './client'
import { freePort } from './freePort'
import { findProgram } from './programs'
import { tether } from './tether'
import { until } from './until'

const TEMP_KINDS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']

/** Runs the shipped configuration on loopback. Only its addresses and its folder are replaced. */
export async function startNginx([first, second]: [string, string]) {
  const folder = await mkdtemp(join(tmpdir(), 'lmt-nginx-'))
  // Started as root, nginx runs its workers as another user.
  await chmod(folder, 0o755)
  const address = `127.0.0.1:${await freePort()}`
  const site = (await readFile(packagePath('deploy/nginx.conf'), 'utf8'))
    .replace('127.0.0.1:3001 ', `${new URL(first).host} `)
    .replace('127.0.0.1:3002 ', `${new URL(second).host} `)
    .replace('listen 80;', `listen ${address};`)
    .replace('/var/lib/nginx/tracker', 'cache')
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; pid pid; events {}
    http {
      access_log off;
      ${TEMP_KINDS.map((kind) => `${kind}_temp_path ${kind};`).join(' ')}
      ${site}
    }`,
  )
  const args = ['-p', folder, '-c', 'nginx.conf', '-e', 'error.log']
  const child = spawn(findProgram('nginx')!, args, { stdio: 'inherit' })
  tether(child, 'SIGTERM')
  const exited = once(child, 'exit')
  const url = `http://${address}`
  await until(() => fetch(`${url}/health`))
  return {
    url,
    ...clientOf(url),
    async close() {
      child.kill()
      await exited
      await rm(folder, { recursive: true })
    },
  }
}
