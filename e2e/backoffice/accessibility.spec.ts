import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import {
  createApplicant,
  createDispute,
  createReport,
  desktopViewport,
  exchangeMessages,
  openBackoffice,
} from '../support/backoffice';
import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';

async function expectNoViolations(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar')).toBeHidden();
  const { violations } = await new AxeBuilder({ page }).analyze();
  const summaries = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(summaries, page.url()).toEqual([]);
}

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme, viewport: desktopViewport });

    test('the sign-in page passes axe', async ({ server, page }) => {
      await page.goto(`${server.url}/backoffice/`);
      await page.getByText('Support agent').waitFor();

      await expectNoViolations(page);
    });

    test('every page of a signed-in agent passes axe', async ({ server, page }) => {
      await createApplicant(server, 'Anna Karali');
      await exchangeMessages(page, await createDispute(server));
      await createReport(server);
      await openBackoffice(page, server, '/unknown');
      await expectNoViolations(page);

      const linkNames = [
        'Verifications',
        'Anna Karali',
        'Audit log',
        'Disputes',
        'Αλλαγή θερμοσίφωνα',
        'Reports',
        'Κώστας Δρόσος',
      ];
      for (const name of linkNames) {
        await page.getByRole('link', { name }).click();
        await expectNoViolations(page);
      }
      for (const dialogButtonName of ['Photo 1', 'Suspend author']) {
        await pressButton(page, dialogButtonName);
        await expectNoViolations(page);
        await page.keyboard.press('Escape');
      }
    });
  });
}
