import sharp from 'sharp';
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
