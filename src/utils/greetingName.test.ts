import { getGreetingName } from './greetingName';

describe('getGreetingName', () => {
  it.each([
    ['Ελένη Μαρκάκη', 'Ελένη'],
    ['Νίκος Παππάς', 'Νίκο'],
    ['Γιώργος', 'Γιώργο'],
    ['Κώστας', 'Κώστα'],
    ['Παντελής', 'Παντελή'],
    ['Στέφανος', 'Στέφανε'],
    ['Άρτεμις', 'Άρτεμις'],
    ['Nikos', 'Nikos'],
  ])('addresses %s as %s in Greek', (displayName, expectedName) => {
    expect(getGreetingName(displayName, 'el')).toBe(expectedName);
  });

  it('keeps the first name as written in English', () => {
    expect(getGreetingName('Νίκος Παππάς', 'en')).toBe('Νίκος');
  });
});
