import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Returns the E.164 form of a Greek phone number, or null if text is not one. */
export function parseGreekPhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, 'GR');
  return phone?.country === 'GR' && phone.isValid() ? phone.number : null;
}

/** Formats an E.164 number as it is written within its country: 691 234 5678. */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatNational() ?? e164;
}
