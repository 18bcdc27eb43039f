const greekVowelGroups = /[αεηιουωάέήίόύώϊϋΐΰ]+/giu;

/** The first name as one addresses a person. In Greek, Νίκος becomes Νίκο and Στέφανος Στέφανε. */
export function getGreetingName(displayName: string, language: string): string {
  const [firstName = ''] = displayName.trim().split(/\s+/);
  if (language !== 'el') return firstName;
  const syllableCount = firstName.match(greekVowelGroups)?.length ?? 0;
  if (syllableCount > 2 && firstName.endsWith('ος')) return firstName.replace(/ος$/, 'ε');
  return firstName.replace(/([αάηήοό])ς$/, '$1');
}
