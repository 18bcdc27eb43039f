import { join } from 'node:path';

import { expect, test, type Page } from '@playwright/test';

const screenshotDirectory =
  process.env.SCREENSHOT_DIRECTORY ?? join(__dirname, '../../screenshots');
// Sheets and toasts animate in JavaScript, which Playwright cannot fast-forward.
const animationDurationMs = 350;

/** Saves the page as `<project>/<name>.png`. Wait for the state's content first. */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(animationDurationMs);
  const path = join(screenshotDirectory, test.info().project.name, `${name}.png`);
  await page.screenshot({ path, animations: 'disabled' });
}

export async function captureAfterText(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreenshot(page, name);
}

/** Scrolls whatever is under the middle of the screen to its end. */
export async function scrollToEnd(page: Page): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, 10_000);
}
