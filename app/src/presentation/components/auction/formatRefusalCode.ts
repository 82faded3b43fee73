import { i18n } from '../../i18n/i18n';
import { bidOutcomes } from '../../i18n/texts/bidOutcomes';

const isKnownCode = (code: string): code is keyof typeof bidOutcomes.refusal =>
  code in bidOutcomes.refusal;

/** The server keeps only the code of a refused attempt. */
export const formatRefusalCode = (code: string): string =>
  i18n.t(`bidding.outcome.refusal.${isKnownCode(code) ? code : 'other'}`);
