import { commonRefusals } from '../common/refusal';
import { accountRefusals } from './account';
import { auctionRefusals } from './auctions';
import { authRefusals } from './auth';
import { buyerRefusals } from './buyers';
import { cooperativeRefusals } from './cooperatives';
import { offerRefusals } from './offers';
import { orderRefusals } from './orders';
import { symbolRefusals } from './symbols';
import { systemRefusals } from './system';
import { uploadRefusals } from './uploads';

/** Every code that the server can refuse with. */
export const REFUSAL_CODES: readonly string[] = [
  commonRefusals,
  accountRefusals,
  auctionRefusals,
  authRefusals,
  buyerRefusals,
  cooperativeRefusals,
  offerRefusals,
  orderRefusals,
  symbolRefusals,
  systemRefusals,
  uploadRefusals,
].flatMap(refusals => Object.keys(refusals));
