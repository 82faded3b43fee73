import { account } from './account';
import { admin } from './admin';
import { adminAuctions } from './adminAuctions';
import { adminMarket } from './adminMarket';
import { adminRequests } from './adminRequests';
import { adminStorage } from './adminStorage';
import { auctions } from './auctions';
import { auditLog } from './auditLog';
import { auth } from './auth';
import { bidding } from './bidding';
import { common } from './common';
import { coop } from './coop';
import { enquiry } from './enquiry';
import { notices } from './notices';
import { notifications } from './notifications';
import { offer } from './offer';
import { orders } from './orders';
import { photo } from './photo';
import { profile } from './profile';
import { shell } from './shell';
import { symbols } from './symbols';

export const texts = {
  account,
  admin,
  adminAuctions,
  adminMarket,
  adminRequests,
  adminStorage,
  auctions,
  auditLog,
  auth,
  bidding,
  common,
  coop,
  enquiry,
  notices,
  notifications,
  offer,
  orders,
  photo,
  profile,
  shell,
  symbols,
};
