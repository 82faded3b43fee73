import type { Language } from '@kwian/core/language';
import Negotiator from 'negotiator';

/** Whichever of Thai and English an Accept-Language header prefers; English if neither. */
export function preferredLanguage(header: string | undefined): Language {
  const negotiator = new Negotiator({ headers: { 'accept-language': header } });
  return negotiator.language(['en', 'th']) === 'th' ? 'th' : 'en';
}
