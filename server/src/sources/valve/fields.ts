// Field types that Valve's replies share.
import { z } from 'zod'

/** Names are any text, control characters and half characters included. */
const nameField = (longest: number): z.ZodType<string> =>
  z.string().transform((text) => {
    const plain = text
      .replace(/[\p{Cc}\p{Cs}\p{Bidi_Control}\s]+/gu, ' ')
      .trim()
    // No character takes more than two code units, so the first cut loses nothing that is kept.
    return [...plain.slice(0, 2 * longest)].slice(0, longest).join('').trimEnd()
  })

export const shortName = nameField(64)
export const longName = nameField(120)

/** Ids come as numbers or as strings of digits. Zero, or none, names nothing. */
export const optionalId = z
  .union([
    z.int().nonnegative().transform(String),
    z.string().regex(/^(0|[1-9]\d{0,19})$/),
  ])
  .nullish()
  .transform((id) => (id && id !== '0' ? id : null))

export const requiredId = optionalId.pipe(z.string())

/** Unix seconds as ms. Zero is no date. */
export const optionalTime = z
  .uint32()
  .nullish()
  .transform((sec) => (sec ? sec * 1000 : null))

export const gameLength = z.int().min(0).max(86_400).catch(0)

export const logoUrl = z
  .string()
  .trim()
  .max(500)
  .regex(/^https?:\/\/[\x21-\x7e]+$/)
  .catch('')

/** Keeps the entries that can be read, so that one bad entry costs only itself. */
export const readable = <Entry>(entry: z.ZodType<Entry>): z.ZodType<Entry[]> =>
  z
    .array(z.unknown())
    .transform((entries) =>
      entries.flatMap((value) => entry.safeParse(value).data ?? []),
    )

/** Throws on an empty page, `{"success":false}` and whatever else is not the route's reply. */
export function parseReply<Reply>(
  route: string,
  schema: z.ZodType<Reply>,
  text: string,
): Reply {
  try {
    return schema.parse(JSON.parse(text))
  } catch (cause) {
    throw new Error(`${route} gave a reply that cannot be read`, { cause })
  }
}
