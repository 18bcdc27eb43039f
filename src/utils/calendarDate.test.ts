import { getAthensToday, parseCalendarDate, toCalendarDate } from './calendarDate';

const halfPastMidnightInAthens = new Date('2027-01-13T22:30:00Z');

it('keeps the day of a date picked at 00:30 in Athens', () => {
  expect(toCalendarDate(halfPastMidnightInAthens)).toBe('2027-01-14');
});

it('starts the Athens day before the UTC day', () => {
  expect(getAthensToday(halfPastMidnightInAthens)).toBe('2027-01-14');
});

it('applies summer time to the Athens day', () => {
  expect(getAthensToday(new Date('2027-07-13T21:30:00Z'))).toBe('2027-07-14');
});

it('round-trips a calendar date', () => {
  expect(toCalendarDate(parseCalendarDate('2027-03-28'))).toBe('2027-03-28');
});
