import {
  TERMS_VERSION,
  type Profile,
} from '@kwian/core/contract/members/profile';
import { DAY_MS } from '@kwian/core/limits';
import { fromNow } from './fixtures';

export const sampleProfile = (changes: Partial<Profile> = {}): Profile => ({
  userId: 'buyer-1',
  companyName: 'Chao Phraya Trading',
  taxId: '0105560000011',
  branchNumber: null,
  businessKind: null,
  commodities: ['rice', 'rubber', 'other'],
  approvedCommodities: ['rice', 'rubber', 'other'],
  contactName: 'Somchai Jaidee',
  phone: '+66812345678',
  address: '1 Charoen Krung Road, Bangkok',
  lat: null,
  lng: null,
  idDocUrl: '/uploads/id-card',
  documents: [],
  status: 'verified',
  revision: 1,
  approvedDetails: null,
  limitTHB: null,
  rejectReason: null,
  changeRejectReason: null,
  suspendReason: null,
  language: 'en',
  termsVersion: TERMS_VERSION,
  requiredTermsVersion: TERMS_VERSION,
  termsAcceptedAt: fromNow(-DAY_MS),
  submittedAt: fromNow(-DAY_MS),
  updatedAt: fromNow(-DAY_MS),
  ...changes,
});
