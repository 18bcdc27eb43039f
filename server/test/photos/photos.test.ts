import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createImage, sendUpload, uploadPhoto } from '../support/photo-factories.js';
import { useTestServer } from '../support/test-server.js';
import { createUser } from '../support/user-factories.js';

const server = useTestServer();

async function uploadAndInspect(image: Buffer, size = 'full') {
  const user = await createUser(server);
  const { body } = await sendUpload(user, image).expect(201);
  const download = await user.get(`/photos/${body.id}?size=${size}`).expect(200);
  return sharp(download.body).metadata();
}

async function getUploadProblem(image: Buffer) {
  return (await sendUpload(await createUser(server), image)).body;
}

function createRotatedJpegWithGps() {
  return createImage(400, 300)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '35/1 20/1 19/1' } })
    .jpeg()
    .toBuffer();
}

describe('photo upload', () => {
  it('turns a photo with EXIF orientation 6 upright', async () => {
    const metadata = await uploadAndInspect(await createRotatedJpegWithGps());

    expect(metadata).toMatchObject({ width: 300, height: 400 });
  });

  it('removes EXIF and GPS data', async () => {
    const metadata = await uploadAndInspect(await createRotatedJpegWithGps());

    expect(metadata.exif).toBeUndefined();
  });

  it.each(['png', 'webp'] as const)('re-encodes %s as JPEG', async (format) => {
    const metadata = await uploadAndInspect(await createImage().toFormat(format).toBuffer());

    expect(metadata.format).toBe('jpeg');
  });

  it('serves a thumbnail', async () => {
    const image = await createImage(3000, 1500).jpeg().toBuffer();

    expect(await uploadAndInspect(image, 'thumbnail')).toMatchObject({ width: 360, height: 180 });
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('rejects %s', async (_description, content) => {
    expect(await getUploadProblem(content)).toMatchObject({ status: 422, code: 'photo_invalid' });
  });

  it('rejects a truncated JPEG', async () => {
    const image = await createImage(800, 600).jpeg().toBuffer();

    expect(await getUploadProblem(image.subarray(0, 600))).toMatchObject({ code: 'photo_invalid' });
  });

  it('rejects a file above 10 MB', async () => {
    const problem = await getUploadProblem(Buffer.alloc(10 * 1024 * 1024 + 1));

    expect(problem).toMatchObject({ status: 413, code: 'photo_too_large' });
  });

  it('rejects an image above 50 megapixels', async () => {
    const problem = await getUploadProblem(await createImage(7100, 7100).jpeg().toBuffer());

    expect(problem).toMatchObject({ status: 413, code: 'photo_too_large' });
  });

  it('rejects a request without a file', async () => {
    const user = await createUser(server);

    expect((await user.post('/photos', {})).body).toMatchObject({ code: 'malformed_request' });
  });

  it('hides an unattached photo from other users', async () => {
    const photoId = await uploadPhoto(await createUser(server));
    const otherUser = await createUser(server);

    expect((await otherUser.get(`/photos/${photoId}`)).status).toBe(404);
  });

  it('writes a full image and a thumbnail', async () => {
    const photoId = await uploadPhoto(await createUser(server));

    const paths = await readdir(server.dependencies.config.uploadDirectory, { recursive: true });

    expect(paths.filter((path) => path.includes(photoId))).toHaveLength(2);
  });
});
