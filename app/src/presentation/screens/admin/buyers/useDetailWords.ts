import type { ProfileDetails } from '@kwian/core/contract/members/profile';
import { formatPhone, formatTaxId } from '@kwian/core/format/identity';
import { bangkokDayStartMs } from '@kwian/core/format/time';
import type { Paper } from '@kwian/core/rules/members/profileDetails';
import { useTranslation } from 'react-i18next';
import { commodityNames } from '../../../components/buyer/commodityNames';
import { formatCoordinates, pinOf } from '../../../components/map/coordinates';
import { useFormat } from '../../../i18n/useFormat';

const HEAD_OFFICE = '00000';

export const TYPED_FIELDS = [
  'companyName',
  'taxId',
  'branchNumber',
  'businessKind',
  'commodities',
  'contactName',
  'phone',
  'address',
  'pin',
] as const;

type Words<Field extends string> = Record<Field, string | null>;

interface DetailWords {
  ofProfile: (details: ProfileDetails) => Words<(typeof TYPED_FIELDS)[number]>;
  ofPaper: (paper: Paper) => Words<'number' | 'expiresOn'>;
}

/** A buyer's details as an admin reads them; null for what was not given. */
export function useDetailWords(): DetailWords {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    ofProfile({ businessKind, branchNumber, ...details }) {
      const pin = pinOf(details);
      return {
        companyName: details.companyName,
        taxId: formatTaxId(details.taxId),
        branchNumber:
          branchNumber === HEAD_OFFICE ? t('profile.headOffice') : branchNumber,
        businessKind: businessKind && t(`profile.businessKind.${businessKind}`),
        commodities: commodityNames(details.commodities, t) || null,
        contactName: details.contactName,
        phone: formatPhone(details.phone),
        address: details.address,
        pin: pin && formatCoordinates(pin),
      };
    },
    ofPaper: ({ number, expiresOn }) => ({
      number,
      expiresOn: expiresOn && format.time(bangkokDayStartMs(expiresOn), 'date'),
    }),
  };
}
