import { formatPhone, parseGreekPhone } from './phone';

it.each([
  ['6912345678', '+306912345678'],
  ['691 234 5678', '+306912345678'],
  ['+30 691 234 5678', '+306912345678'],
  ['0030 6912345678', '+306912345678'],
  ['210-1234567', '+302101234567'],
])('parses "%s" as %s', (text, expectedE164) => {
  expect(parseGreekPhone(text)).toBe(expectedE164);
});

it.each(['691234567', '+44 7400 123456', ''])('rejects "%s"', (text) => {
  expect(parseGreekPhone(text)).toBeNull();
});

it('formats a number without its country code', () => {
  expect(formatPhone('+306912345678')).toBe('691 234 5678');
});
