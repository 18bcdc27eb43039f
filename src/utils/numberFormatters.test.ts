import { parseAmountCents } from './amount';
import { createNumberFormatters } from './numberFormatters';

it.each([
  ['el', 125000, '1.250\u00a0€'],
  ['el', 1250, '12,50\u00a0€'],
  ['en', 125000, '€1,250'],
  ['en', 1250, '€12.50'],
] as const)('formats money in %s: %i cents as %s', (language, cents, expectedText) => {
  expect(createNumberFormatters(language).formatMoney(cents)).toBe(expectedText);
});

it.each(['el', 'en'] as const)(
  'prefills an amount field in %s with text that parses back',
  (language) => {
    expect(parseAmountCents(createNumberFormatters(language).formatAmountInput(150050))).toBe(
      150050,
    );
  },
);

it('formats a rating with one decimal', () => {
  expect(createNumberFormatters('el').formatRating(5)).toBe('5,0');
});

it('shows no distance below 1 km', () => {
  expect(createNumberFormatters('en').formatDistance(0.2)).toBe('1 km');
});
