// Either separator may mark decimals, because the keypad follows the device region, not the
// app's language. Three digits after a separator are a thousands group; one or two are cents.
const amountPattern =
  /^(?<euros>\d+|[1-9]\d{0,2}(?<group>[., ])\d{3}(?:\k<group>\d{3})*)(?:(?<decimal>[.,])(?<cents>\d{0,2}))?$/;

/** Returns the integer cents of a typed euro amount, or null if text is not an amount. */
export function parseAmountCents(text: string): number | null {
  const normalizedText = text.trim().replace(/^€|€$/g, '').trim().replace(/\s/g, ' ');
  const { euros, group, decimal, cents = '' } = amountPattern.exec(normalizedText)?.groups ?? {};
  if (euros === undefined || (group !== undefined && group === decimal)) {
    return null;
  }
  return Number(euros.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}
