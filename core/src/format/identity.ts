import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { isCompanyTaxId } from '../rules/members/taxId';

/** "081 234 5678" or "02 123 4567 #12" for a Thai number, and with its country code for any other. */
export function formatPhone(phone: string): string {
  const parsed = parsePhoneNumberFromString(phone);
  if (!parsed) return phone;
  return parsed.format(parsed.country === 'TH' ? 'NATIONAL' : 'INTERNATIONAL', {
    formatExtension: (number, extension) => `${number} #${extension}`,
  });
}

/** Both phones' diallers pause at a comma, and then dial the extension. */
export const toTelUrl = (phone: string): string =>
  `tel:${phone.replace(';ext=', ',').replace(/[^\d+,]/g, '')}`;

/** "0-1055-36112-01-4" */
export const formatTaxId = (taxId: string): string =>
  taxId.replace(/^(.)(.{4})(.{5})(.{2})(.)$/, '$1-$2-$3-$4-$5');

/** A company's ID is public; of a citizen ID only the last three digits show. */
export const maskTaxId = (taxId: string): string =>
  formatTaxId(
    isCompanyTaxId(taxId) ? taxId : taxId.slice(-3).padStart(taxId.length, 'x'),
  );
