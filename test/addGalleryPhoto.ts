import { pressButton } from './pressButton';

export async function addGalleryPhoto(fieldLabel: string): Promise<void> {
  await pressButton(`Add a photo: ${fieldLabel}`);
  await pressButton('Choose from gallery');
}
