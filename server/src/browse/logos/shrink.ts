import sharp from 'sharp'

/** In pixels, rising. */
export const LOGO_SIZES = [48, 96, 192] as const

const MOST_PIXELS = 4096 * 4096

// Teams upload their own logos, so only the common raster decoders may see the bytes.
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({
  operation: [
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadWebpBuffer',
    'VipsForeignLoadNsgifBuffer',
  ],
})
sharp.cache(false)

/** A WebP image for each of LOGO_SIZES, which fits a square of that size. */
export function shrinkLogo(original: Buffer): Promise<Buffer[]> {
  return Promise.all(
    LOGO_SIZES.map((size) =>
      sharp(original, { limitInputPixels: MOST_PIXELS })
        .resize(size, size, { fit: 'inside', withoutEnlargement: true })
        .webp()
        .toBuffer(),
    ),
  )
}
