import { readFileSync } from 'node:fs';

import { el } from './el';
import { en } from './en';
import { i18n, restoreLanguage, setLanguage } from './i18n';

/** Maps each dotted key to its message. */
function flattenMessages(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

// A singular may spell out its count in one language only.
function getPlaceholders(message = ''): string {
  const names = new Set(message.match(/\{\{\w+\}\}/g));
  names.delete('{{count}}');
  return [...names].sort().join();
}

const englishMessages = new Map(flattenMessages(en));
const greekMessages = new Map(flattenMessages(el));

it('has the same keys in Greek and English', () => {
  expect([...greekMessages.keys()].sort()).toEqual([...englishMessages.keys()].sort());
});

it('has the same placeholders in Greek and English', () => {
  const mismatchedKeys = [...englishMessages.keys()].filter(
    (key) => getPlaceholders(englishMessages.get(key)) !== getPlaceholders(greekMessages.get(key)),
  );
  expect(mismatchedKeys).toEqual([]);
});

it('has a message for each problem code of the server, and for no other', () => {
  const openApi = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
  const expectedCodes = [
    ...openApi.components.schemas.ProblemCode.enum,
    'offline',
    'network',
    'unknown',
  ];
  expect(Object.keys(en.errors).sort()).toEqual(expectedCodes.sort());
});

it.each(['<script>', '{{label}}', "it's 100%", '$t(photos:add)'])(
  'interpolates %s as text',
  (label) => {
    expect(i18n.t('photos:addTo', { label })).toBe(`Add a photo: ${label}`);
  },
);

it('restores the chosen language after a restart', async () => {
  setLanguage('el');
  await i18n.changeLanguage('en');

  await restoreLanguage();

  expect(i18n.language).toBe('el');
});
