import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import sharp, { type OverlayOptions } from 'sharp';

const screenshotDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'screenshots';
const sheetDirectoryName = 'contact-sheets';
const sheetSize = { width: 1700, height: 1300 };
const gapPixels = 16;
const labelHeight = 24;

function createLabel(text: string, width: number): Buffer {
  return Buffer.from(
    `<svg width="${width}" height="${labelHeight}">
      <text y="17" font-family="sans-serif" font-size="14">${text}</text>
    </svg>`,
  );
}

/** Lays screenshots out in rows, and starts a new sheet when one is full. */
async function layOutSheets(projectDirectory: string): Promise<OverlayOptions[][]> {
  const sheets: OverlayOptions[][] = [[]];
  let [left, top, rowHeight] = [gapPixels, gapPixels, 0];

  for (const fileName of readdirSync(projectDirectory).sort()) {
    const input = join(projectDirectory, fileName);
    const { width, height } = await sharp(input).metadata();
    if (left + width > sheetSize.width) {
      [left, top, rowHeight] = [gapPixels, top + rowHeight, 0];
    }
    if (top + labelHeight + height > sheetSize.height) {
      sheets.push([]);
      [left, top, rowHeight] = [gapPixels, gapPixels, 0];
    }
    const label = createLabel(fileName.replace('.png', ''), width);
    sheets.at(-1)?.push({ input: label, left, top }, { input, left, top: top + labelHeight });
    left += width + gapPixels;
    rowHeight = Math.max(rowHeight, labelHeight + height + gapPixels);
  }
  return sheets;
}

async function writeContactSheets(): Promise<void> {
  const sheetDirectory = join(screenshotDirectory, sheetDirectoryName);
  rmSync(sheetDirectory, { recursive: true, force: true });
  const projectNames = readdirSync(screenshotDirectory);
  mkdirSync(sheetDirectory);

  for (const projectName of projectNames) {
    const sheets = await layOutSheets(join(screenshotDirectory, projectName));
    for (const [index, overlays] of sheets.entries()) {
      const fileName = `${projectName}-${String(index + 1).padStart(2, '0')}.png`;
      await sharp({ create: { ...sheetSize, channels: 3, background: 'lightsteelblue' } })
        .composite(overlays)
        .toFile(join(sheetDirectory, fileName));
    }
  }
  console.log(`Contact sheets are in ${sheetDirectory}`);
}

// Arguments go to Playwright, so a file name or --project narrows the run.
const { status } = spawnSync(
  'playwright',
  ['test', '--config', 'e2e/screenshots/playwright.config.ts', ...process.argv.slice(2)],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
if (existsSync(screenshotDirectory)) void writeContactSheets();
