import { createDateFormatters } from './dateFormatters';

const greek = createDateFormatters('el');
const english = createDateFormatters('en');

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-10T10:00:00Z') }));
afterEach(() => jest.useRealTimers());

it('puts a Greek month in the genitive after a day', () => {
  expect(greek.formatLongDate('2027-01-13')).toBe('Τετάρτη 13 Ιανουαρίου');
});

it('puts a Greek month in the nominative on its own', () => {
  expect(greek.formatLongMonth('2027-01-01')).toBe('Ιανουάριος 2027');
});

it('omits the current year', () => {
  expect(english.formatDate('2027-01-14')).toBe('14\u00a0Jan');
});

it('shows another year', () => {
  expect(english.formatDate('2026-12-19')).toBe('19\u00a0Dec 2026');
});

it.each([
  ['2027-01-09', 'Yesterday'],
  ['2027-01-10', 'Today'],
  ['2027-01-11', 'Tomorrow'],
  ['2027-01-14', 'Thursday 14 January'],
])('names the day %s "%s"', (date, expectedText) => {
  expect(english.formatDay(date)).toBe(expectedText);
});

it('describes a past time in Greek', () => {
  expect(greek.formatRelativeTime('2027-01-10T09:55:00Z')).toBe('πριν από 5 λεπτά');
});

it('describes the last minute as just now', () => {
  expect(english.formatRelativeTime('2027-01-10T09:59:30Z')).toBe('just now');
});

it('describes the time until a deadline in Greek', () => {
  expect(greek.formatTimeUntil('2027-01-12T10:00:00Z')).toBe('2 ημέρες');
});

it('does not count upwards after a deadline', () => {
  expect(english.formatTimeUntil('2027-01-08T10:00:00Z')).toBe('1 minute');
});
