import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';

import type { Account } from './server';

/** A drawn water heater on a tiled wall. `hue` tells photos apart. */
function createPhoto(hue = 200): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <pattern id="tile" width="100" height="100" patternUnits="userSpaceOnUse">
      <rect width="100" height="100" fill="hsl(${hue},35%,78%)" stroke="white" stroke-width="4"/>
    </pattern>
    <rect width="800" height="600" fill="url(#tile)"/>
    <path d="M360 460v140M440 460v140" stroke="slategray" stroke-width="18"/>
    <rect x="280" y="60" width="240" height="420" rx="70" fill="white" stroke="silver" stroke-width="6"/>
    <circle cx="400" cy="360" r="36" fill="gainsboro" stroke="gray" stroke-width="6"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function uploadPhoto(account: Account, hue?: number): Promise<string> {
  const body = new FormData();
  body.append('photo', new Blob([new Uint8Array(await createPhoto(hue))]), 'photo.jpg');
  return (await account.api.post('/photos', { body })).id;
}

/** Presses the control that opens the gallery, and picks one photo there. */
export async function pickPhoto(page: Page, galleryButton: Locator): Promise<void> {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    galleryButton.click(),
  ]);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createPhoto(),
  });
}
