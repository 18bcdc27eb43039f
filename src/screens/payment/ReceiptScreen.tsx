export function ReceiptScreen(): null {
  return null;
}
