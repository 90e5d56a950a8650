import { diff, pack, type Shape } from '@lmt/core/codec/shape'
import type { Mirror, MirrorUpdate } from '@lmt/core/feed/mirror'
import { LRUCache } from 'lru-cache'
import { tagOf } from './encoded'

/** The recent versions of mirrored values, by tag, to patch from whichever one an app holds. */
export class Mirrors<T extends object> {
  readonly #values: LRUCache<string, T>
  readonly #tags = new WeakMap<T, string>()

  constructor(
    private readonly shape: Shape<T>,
    max: number,
  ) {
    this.#values = new LRUCache({ max })
  }

  remember(value: T): Mirror<T> {
    const tag = this.#tags.get(value) ?? tagOf(pack(this.shape, value))
    this.#tags.set(value, tag)
    this.#values.set(tag, value)
    return { tag, value }
  }

  /** Every unknown tag becomes the empty one, so they all share a reply. */
  known(tag: string): string {
    return this.#values.has(tag) ? tag : ''
  }

  update(askedTag: string, { tag, value }: Mirror<T>): MirrorUpdate | null {
    if (askedTag === tag) return null
    const held = this.#values.peek(askedTag)
    const patch = diff(this.shape, held ?? this.shape.empty, value)
    return { tag, isWhole: !held, patch }
  }
}
