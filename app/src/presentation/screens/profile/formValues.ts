import { dayAsTyped } from '@kwian/core/contract/common/calendar';
import { saying } from '@kwian/core/contract/common/issues';
import {
  profileInput,
  TERMS_REQUIRED,
  TERMS_VERSION,
  type Profile,
  type ProfileInput,
} from '@kwian/core/contract/members/profile';
import { formatPhone, formatTaxId } from '@kwian/core/format/identity';
import type { Language } from '@kwian/core/language';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';

/** A draft may hold a tick that was given for an earlier text, which does not count. */
export const profileFormSchema = profileInput.refine(
  ({ termsVersion }) => termsVersion === TERMS_VERSION,
  saying(TERMS_REQUIRED, ['acceptsTerms']),
);

export type ProfileValues = z.input<typeof profileInput>;

export interface ProfileFieldsProps {
  control: Control<ProfileValues, unknown, ProfileInput>;
}

export const BLANK_PROFILE: ProfileValues = {
  companyName: '',
  taxId: '',
  branchNumber: '',
  businessKind: null,
  commodities: [],
  contactName: '',
  phone: '',
  address: '',
  lat: null,
  lng: null,
  idDocUrl: '',
  documents: [],
  acceptsTerms: false,
  termsVersion: null,
};

export const toFormValues = (
  profile: Profile,
  language: Language,
): ProfileValues => ({
  companyName: profile.companyName,
  taxId: formatTaxId(profile.taxId),
  branchNumber: profile.branchNumber ?? '',
  businessKind: profile.businessKind,
  commodities: profile.commodities,
  contactName: profile.contactName,
  phone: formatPhone(profile.phone),
  address: profile.address,
  lat: profile.lat,
  lng: profile.lng,
  idDocUrl: profile.idDocUrl,
  documents: profile.documents.map(({ kind, url, number, expiresOn }) => ({
    kind,
    url,
    number: number ?? '',
    expiresOn: expiresOn ? dayAsTyped(expiresOn, language) : '',
  })),
  acceptsTerms: profile.termsVersion >= TERMS_VERSION,
  termsVersion: Math.min(profile.termsVersion, TERMS_VERSION),
});
