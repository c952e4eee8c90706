import { NOT_A_PHOTO } from '@transom/domain/forms';
import { LIMITS } from '@transom/domain/limits';
import sharp from 'sharp';
import { invalid, tooLarge } from '../http/refusals.js';

const FULL_SIZE = 2560;
const THUMBNAIL_SIZE = 320;

// Only these decoders may see an upload, whatever its name or stated type.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`),
});
// Each of its threads keeps memory of its own.
sharp.cache(false);
sharp.concurrency(1);

function notAPhoto() {
  throw invalid({ file: NOT_A_PHOTO });
}

// Encoding afresh leaves all metadata behind, the location included.
const asJpeg = (bytes, size, fit) =>
  sharp(bytes)
    .rotate()
    .resize(size, size, { fit, withoutEnlargement: true })
    .flatten({ background: 'white' })
    // Optimized coding would hold the whole picture in memory to save a few percent.
    .jpeg({ quality: 82, optimiseCoding: false })
    .toBuffer();

/** An upload as an upright JPEG and its thumbnail. */
export async function preparePhoto(bytes) {
  if (bytes.length === 0) notAPhoto();
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(notAPhoto);
  if (width * height > LIMITS.photoPixels) {
    throw tooLarge(`A photo can be at most ${LIMITS.photoPixels / 1e6} megapixels.`);
  }
  const image = await asJpeg(bytes, FULL_SIZE, 'inside').catch(notAPhoto);
  return { image, thumbnail: await asJpeg(image, THUMBNAIL_SIZE, 'cover') };
}
