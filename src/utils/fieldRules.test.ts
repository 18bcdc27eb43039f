import type { z } from 'zod';

import { i18n } from '../i18n/i18n';
import { createFieldRules } from './fieldRules';
import { createNumberFormatters } from './numberFormatters';

const rules = createFieldRules(
  i18n.getFixedT('en', 'validation'),
  createNumberFormatters('en').formatMoney,
);
const title = rules.text({ min: 5, max: 8 });
const budget = rules.amount({ min: 1000, max: 30000 });

function getFirstMessage(schema: z.ZodType, value: unknown): string | undefined {
  return schema.safeParse(value).error?.issues[0]?.message;
}

it('counts five emoji as five characters', () => {
  expect(getFirstMessage(title, '🔧🔧🔧🔧🔧')).toBeUndefined();
});

it.each([
  ['  ', 'Fill in this field.'],
  ['🔧🔧🔧', 'Write at least 5 characters.'],
  ['  abcd  ', 'Write at least 5 characters.'],
  ['abcdefghi', 'Write at most 8 characters.'],
])('refuses the text "%s"', (text, expectedMessage) => {
  expect(getFirstMessage(title, text)).toBe(expectedMessage);
});

it('parses an amount to cents', () => {
  expect(budget.parse('12,5')).toBe(1250);
});

it.each([
  ['', 'Enter an amount, such as 150 or 149.50.'],
  ['9,99', 'The minimum is €10.'],
  ['300,01', 'The maximum is €300.'],
])('refuses the amount "%s"', (text, expectedMessage) => {
  expect(getFirstMessage(budget, text)).toBe(expectedMessage);
});

it('asks for a Greek number in place of a foreign one', () => {
  expect(getFirstMessage(rules.phone(), '+44 7400 123456')).toMatch(/Greek phone number/);
});

it('requires a choice', () => {
  expect(getFirstMessage(rules.choice(['home', 'technical']), null)).toBe(
    'Choose one to continue.',
  );
});
