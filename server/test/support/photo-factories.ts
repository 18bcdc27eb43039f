import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { TestServer } from './test-server.js';
import type { TestUser } from './user-factories.js';

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function sendUpload(user: TestUser, image: Buffer) {
  return user.post('/photos').attach('photo', image, 'photo.jpg');
}

export async function uploadPhoto(user: TestUser): Promise<string> {
  const response = await sendUpload(user, await createImage().jpeg().toBuffer()).expect(201);
  return response.body.id;
}

export async function countPhotoFiles(server: TestServer, photoIds: string[]) {
  const paths = await readdir(server.dependencies.config.uploadDirectory, { recursive: true });
  return paths.filter((path) => photoIds.some((photoId) => path.includes(photoId))).length;
}
