import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { ProblemError } from '../../http/problem.js';
import { MAX_PHOTO_BYTES } from '../../limits.js';
import { getPhotoPath, type PhotoSize } from './files.js';

export const PHOTO_FIELD = 'photo';

const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } }).single(PHOTO_FIELD),
);

export async function receivePhoto(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ProblemError('photo_too_large', `photo exceeds ${MAX_PHOTO_BYTES} bytes`);
    }
    throw new ProblemError('malformed_request', 'the multipart body cannot be parsed');
  }
  if (!request.file) throw new ProblemError('malformed_request', `${PHOTO_FIELD} is missing`);
  return request.file.buffer;
}

/** The caller has checked that the user may see the photo. */
export function sendPhoto(
  response: Response,
  uploadDirectory: string,
  photoId: string,
  size: PhotoSize,
): void {
  response.sendFile(getPhotoPath(photoId, size), { root: uploadDirectory, cacheControl: false });
}
