export const MEGABYTE = 1024 * 1024

/** A whole body, or null as soon as it passes `mostBytes`. */
export async function readAtMost(
  body: AsyncIterable<Uint8Array> | null,
  mostBytes: number,
): Promise<Buffer | null> {
  const chunks: Uint8Array[] = []
  let length = 0
  for await (const chunk of body ?? []) {
    length += chunk.length
    if (length > mostBytes) return null
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}

/** The same as UTF-8, without a byte-order mark. */
export async function readTextAtMost(
  body: AsyncIterable<Uint8Array> | null,
  mostBytes: number,
): Promise<string | null> {
  const bytes = await readAtMost(body, mostBytes)
  return bytes && new TextDecoder().decode(bytes)
}
