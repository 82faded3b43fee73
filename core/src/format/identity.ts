import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { isCompanyTaxId } from '../rules/members/taxId';

/** "081 234 5678" for a Thai number, and with its country code for any other. */
export function formatPhone(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone);
  if (!parsed) return phone;
  return parsed.format(parsed.country === 'TH' ? 'NATIONAL' : 'INTERNATIONAL');
}

/** "0-1055-36112-01-4" */
export const formatTaxId = (taxId: string): string =>
  taxId.replace(/^(.)(.{4})(.{5})(.{2})(.)$/, '$1-$2-$3-$4-$5');

/** A company's ID is public; of a citizen ID only the last three digits show. */
export const maskTaxId = (taxId: string): string =>
  formatTaxId(
    isCompanyTaxId(taxId) ? taxId : taxId.slice(-3).padStart(taxId.length, 'x'),
  );
