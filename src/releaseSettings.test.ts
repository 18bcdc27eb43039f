import { parseReleaseSettings } from './releaseSettings';

const googleClientId = 'client.apps.googleusercontent.com';

it('accepts an https address', () => {
  expect(parseReleaseSettings({ apiUrl: 'https://api.example.com/', googleClientId })).toEqual({
    apiUrl: 'https://api.example.com',
    googleClientId,
  });
});

it.each(['http://api.example.com', 'api.example.com', 'https://', '', undefined])(
  'refuses the API address %p',
  (apiUrl) => {
    expect(() => parseReleaseSettings({ apiUrl, googleClientId })).toThrow('EXPO_PUBLIC_API_URL');
  },
);

it('refuses a missing Google client id', () => {
  expect(() => parseReleaseSettings({ apiUrl: 'https://api.example.com' })).toThrow('CLIENT_ID');
});
