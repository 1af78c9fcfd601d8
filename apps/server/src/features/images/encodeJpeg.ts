import { ApiError } from '@coach/contract';
import sharp from 'sharp';

const MAX_INPUT_PIXEL_COUNT = 50_000_000;
const MAX_SIDE_PIXEL_COUNT = 1280;

// Uploads reach only these decoders, and not those for SVG, PDF and the like.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'] });

/** Returns the image upright, scaled down and with no metadata. */
export async function encodeJpeg(image: Buffer, maxSidePixelCount = MAX_SIDE_PIXEL_COUNT): Promise<Buffer> {
  try {
    return await sharp(image, { limitInputPixels: MAX_INPUT_PIXEL_COUNT, autoOrient: true })
      .resize(maxSidePixelCount, maxSidePixelCount, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 75 })
      .toBuffer();
  } catch (cause) {
    throw new ApiError(
      'image_invalid',
      `The image must be JPEG, PNG or WebP with at most ${MAX_INPUT_PIXEL_COUNT} pixels`,
      { cause },
    );
  }
}
