import sharp from 'sharp';
import { ProblemError } from '../../http/problem.js';
import { MAX_PHOTO_PIXELS } from '../../limits.js';
import type { PhotoSize } from './files.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const maxSidePixels: Record<PhotoSize, number> = { thumbnail: 360, full: 2000 };

function rejectImage(): never {
  throw new ProblemError('photo_invalid', 'photo is not a readable JPEG, PNG or WebP image');
}

// sharp writes no metadata unless asked to, so EXIF and GPS data are dropped here.
function resizeToJpeg(image: Buffer, size: PhotoSize): Promise<Buffer> {
  return sharp(image, { autoOrient: true })
    .resize(maxSidePixels[size], maxSidePixels[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(rejectImage);
}

export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (upload.length === 0) rejectImage();
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(rejectImage);
  if (!ACCEPTED_FORMATS.includes(format)) rejectImage();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ProblemError(
      'photo_too_large',
      `${width}x${height} exceeds ${MAX_PHOTO_PIXELS} pixels`,
    );
  }

  const full = await resizeToJpeg(upload, 'full');
  return { full, thumbnail: await resizeToJpeg(full, 'thumbnail') };
}
