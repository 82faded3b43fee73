/** A first digit of 0 marks a company; any other ID is a person's citizen ID. */
export const isCompanyTaxId = (taxId: string): boolean => taxId.startsWith('0');

/**
 * The modulo 11 check of a 13-digit ID; none is issued with a leading 9.
 * stdnum's only entry point brings every country into the phone's bundle, so
 * it serves as this function's oracle in the tests instead.
 */
export function hasValidCheckDigit(taxId: string): boolean {
  const digits = [...taxId].map(Number);
  const weighted = digits
    .slice(0, 12)
    .reduce((sum, digit, index) => sum + digit * (13 - index), 0);
  return digits[0] !== 9 && digits[12] === (11 - (weighted % 11)) % 10;
}
