import { searchKey } from '../common/typedInput';

const LATIN_AFFIXES =
  /\b(?:co|company|corp|inc|limited|ltd|part|partnership|pcl|plc|public|mr|mrs|ms|miss|khun)\b/gi;
// Thai has no spaces between words, so its affixes are recognised only at either end.
const THAI_PREFIX =
  /^(?:บริษัท|ห้างหุ้นส่วน(?:จำกัด|สามัญ)?|บจก|บมจ|หจก|นางสาว|นาง|นาย|นส|คุณ)/;
const THAI_SUFFIX = /จำกัด(?:มหาชน)?$/;
const PUNCTUATION = /[^\p{L}\p{M}\p{N}]/gu;

/** The form in which names are compared: without legal form, title, case, spacing or punctuation. */
export const toNameKey = (name: string): string =>
  searchKey(name.normalize('NFKC').replace(LATIN_AFFIXES, ''))
    .replace(PUNCTUATION, '')
    .replace(THAI_PREFIX, '')
    .replace(THAI_SUFFIX, '');

/** A given name alone is shared by too many people to identify one. */
export const isFullName = (name: string): boolean =>
  name.split(/\s+/).filter(word => toNameKey(word) !== '').length > 1;
