/** Multiplies before it divides, so that an exact half stays exact and rounds up. */
export function getSavingsPercent(budgetCents: number, amountCents: number): number {
  return Math.round(((budgetCents - amountCents) * 100) / budgetCents);
}
