import type { App } from './fixtures';

/** Makes the app see a permanently denied location permission. Pass it as beforeLoad. */
export async function blockLocation({ page }: App): Promise<void> {
  await page.addInitScript("localStorage['timio.locationPermission'] = 'blocked'");
}
