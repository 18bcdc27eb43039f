import { getInitials } from './initials';

describe('getInitials', () => {
  it('removes the accent from a Greek initial', () => {
    expect(getInitials('Άννα Ήλιου')).toBe('ΑΗ');
  });

  it('skips middle names', () => {
    expect(getInitials('maria eleni pappa')).toBe('MP');
  });

  it('returns one letter for a single word', () => {
    expect(getInitials(' Νίκος ')).toBe('Ν');
  });

  it('keeps a surrogate pair whole', () => {
    expect(getInitials('🔧 Service')).toBe('🔧S');
  });
});
