import type { Commodity } from '@kwian/core/contract/common/fields';
import type { BuyerNotice } from '@kwian/core/contract/notices/buyerNotices';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { commodityNames } from '../components/buyer/commodityNames';
import { i18n } from '../i18n/i18n';
import type { Format } from '../i18n/useFormat';
import type { NoticeKinds, PhraseValues } from './noticeKind';

const GRANTED = {
  about: 'profile',
  icon: BadgeCheck,
  tone: 'success',
} as const;
const REFUSED = {
  about: 'profile',
  icon: ShieldAlert,
  tone: 'danger',
} as const;

const getCommodityValues = (
  { commodities = [] }: { commodities?: Commodity[] },
  { language }: Format,
): PhraseValues => ({
  commodities: commodityNames(commodities, i18n.getFixedT(language)),
});

const getLicenceValues = (
  { expiresOn, commodity }: { expiresOn: string; commodity?: Commodity },
  format: Format,
): PhraseValues => ({
  ...getCommodityValues({ commodities: commodity && [commodity] }, format),
  date: format.time(expiresOn, 'date'),
});

export const BUYER_NOTICE_KINDS: NoticeKinds<BuyerNotice> = {
  verified: {
    ...GRANTED,
    getPhrase: ({ commodities }) => (commodities ? 'verifiedFor' : 'verified'),
    getValues: getCommodityValues,
  },
  rejected: REFUSED,
  change_approved: GRANTED,
  change_rejected: REFUSED,
  commodities_added: { ...GRANTED, getValues: getCommodityValues },
  commodities_removed: { ...REFUSED, getValues: getCommodityValues },
  limit_changed: {
    about: 'profile',
    icon: Gauge,
    tone: 'info',
    getPhrase: ({ limitTHB }) =>
      limitTHB === null ? 'limitRemoved' : 'limit_changed',
    getValues: ({ limitTHB }, format) => ({
      limit: format.baht(limitTHB ?? 0),
    }),
  },
  suspended: { ...REFUSED, icon: Ban },
  reinstated: GRANTED,
  licence_expiring: {
    about: 'profile',
    icon: ClockAlert,
    tone: 'warning',
    getPhrase: ({ commodity }) =>
      commodity ? 'licenceExpiringFor' : 'licence_expiring',
    getValues: getLicenceValues,
  },
  licence_expired: {
    ...REFUSED,
    icon: ClockAlert,
    getValues: getLicenceValues,
  },
};
