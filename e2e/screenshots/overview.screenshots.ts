import { expect, test } from '../support/fixtures';
import { captureScreenshot } from './capture';

// The screens of the README's strip, on the sample data.
test('overview', { tag: '@filled' }, async ({ server, openApp }) => {
  await server.seed();
  const client = await server.signIn('client-1');
  const provider = await server.signIn('provider-1');
  const { items } = await client.api.get('/me/needs');
  const needId = items.find((need) => need.title === 'Αλλαγή θερμοσίφωνα')?.id;

  const screens = [
    { name: 'my-needs', account: client, path: '/my-needs', text: 'Βάψιμο σαλονιού' },
    { name: 'need', account: client, path: `/needs/${needId}`, text: 'Νίκος Παππάς' },
    { name: 'browse', account: provider, path: '/browse', text: 'Διαρροή στο καζανάκι' },
    {
      name: 'chat',
      account: client,
      path: `/needs/${needId}/chat/${provider.id}`,
      text: 'Τέλεια.',
    },
  ];
  for (const { name, account, path, text } of screens) {
    const { page } = await openApp(account, path);
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await captureScreenshot(page, `overview-${name}`);
  }
});
