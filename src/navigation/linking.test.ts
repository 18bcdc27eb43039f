import { getStateFromPath } from '@react-navigation/native';

import { createSignedInLinking } from './linking';

const { config } = createSignedInLinking({ url: null });

it.each([
  ['needs/n1', 'NeedDetail', { needId: 'n1' }],
  ['needs/n1/quote', 'QuoteForm', { needId: 'n1' }],
  ['needs/n1/chat/p1', 'Chat', { needId: 'n1', providerId: 'p1' }],
  ['providers/p1?needId=n1', 'ProviderProfile', { providerId: 'p1', needId: 'n1' }],
  ['photos?photoIds=a,b&index=1', 'PhotoViewer', { photoIds: ['a', 'b'], index: 1 }],
])('opens %s above Home', (path, name, params) => {
  expect(getStateFromPath(path, config)?.routes).toMatchObject([
    { name: 'Home' },
    { name, params },
  ]);
});

it('ignores an unknown path', () => {
  expect(getStateFromPath('oauthredirect?code=1', config)).toBeUndefined();
});
