import type { IncomingMessage, ServerResponse } from 'node:http'
import { brotliCompressSync, constants, gzipSync } from 'node:zlib'
import { encodeMessage } from '@lmt/core/feed/messages'
import type { Shape } from '@lmt/core/codec/shape'
import { shortHash } from '../../shortHash'

/** Below this, the two headers that compression adds cost more than it saves. */
const WORTH_COMPRESSING_BYTES = 400

const COMPRESSORS = {
  br: (body: Uint8Array) =>
    brotliCompressSync(body, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: 5,
        [constants.BROTLI_PARAM_SIZE_HINT]: body.length,
      },
    }),
  gzip: (body: Uint8Array) => gzipSync(body),
  identity: (body: Uint8Array) => body,
}
type Coding = keyof typeof COMPRESSORS

const ACCEPTS_BROTLI = /\bbr\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/i
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?![.\d]*[1-9]))/i

/** Short, as it rides on every poll. */
export const tagOf = (bytes: Uint8Array): string =>
  shortHash(bytes, 8, 'base64url')

interface Variant {
  /** A small one is a Latin-1 string, which Node joins to the headers for a single write. */
  body: Buffer | string
  headers: string[]
}

/** A reply that is built once and sent to many. Each compression is done when first asked for. */
export class Encoded {
  readonly #variants: Partial<Record<Coding, Variant>> = {}
  readonly #isCompressible: boolean
  readonly #etag: string
  /** What a 304 repeats of the full reply. */
  readonly #cacheHeaders: string[]

  constructor(
    readonly body: Uint8Array,
    private readonly type: string,
    cacheControl: string,
  ) {
    this.#isCompressible = body.length >= WORTH_COMPRESSING_BYTES
    this.#etag = `"${tagOf(body)}"`
    this.#cacheHeaders = [
      ...['Cache-Control', cacheControl],
      ...['ETag', `W/${this.#etag}`],
      ...(this.#isCompressible ? ['Vary', 'Accept-Encoding'] : []),
    ]
  }

  /** The size of the body for a phone, all of which take gzip. */
  get wireBytes(): number {
    return this.#variant(this.#codingFor('gzip')).body.length
  }

  send(request: IncomingMessage, response: ServerResponse): void {
    // HTTP/1.1 keeps a connection open without being told to, which saves 48 bytes a poll.
    if (request.httpVersionMinor === 1 && response.shouldKeepAlive)
      response.removeHeader('Connection')
    const { headers: asked } = request
    if (asked['if-none-match']?.includes(this.#etag)) {
      response.writeHead(304, this.#cacheHeaders).end()
      return
    }
    const coding = this.#codingFor(asked['accept-encoding'])
    const { headers, body } = this.#variant(coding)
    response.writeHead(200, headers).end(body, 'latin1')
  }

  #codingFor(accepted = ''): Coding {
    if (!this.#isCompressible) return 'identity'
    if (ACCEPTS_BROTLI.test(accepted)) return 'br'
    return ACCEPTS_GZIP.test(accepted) ? 'gzip' : 'identity'
  }

  #variant(coding: Coding): Variant {
    return (this.#variants[coding] ??= this.#compress(coding))
  }

  #compress(coding: Coding): Variant {
    // The copy lets go of zlib's 16 KB work buffer.
    const bytes = Buffer.from(COMPRESSORS[coding](this.body))
    const body = this.#isCompressible ? bytes : bytes.toString('latin1')
    const headers = [
      ...['Content-Type', this.type],
      ...['Content-Length', String(body.length)],
      ...(coding === 'identity' ? [] : ['Content-Encoding', coding]),
      ...this.#cacheHeaders,
    ]
    return { body, headers }
  }
}

export const encodeJson = (value: unknown, cacheControl: string): Encoded =>
  new Encoded(
    Buffer.from(JSON.stringify(value)),
    'application/json; charset=utf-8',
    cacheControl,
  )

export const encodeLean = <T>(
  shape: Shape<T>,
  value: T,
  cacheControl: string,
): Encoded =>
  new Encoded(
    encodeMessage(shape, value),
    'application/octet-stream',
    cacheControl,
  )
