import { z } from 'zod';
import { commodity } from '../common/fields';
import { defineNotice } from './defineNotice';

const commodities = z.array(commodity);
const expiresOn = z.iso.date();

/** `refId` is the buyer. Notices stored by the first release lack the optional facts. */
export const buyerNoticeSchemas = [
  defineNotice('verified', { commodities: commodities.optional() }),
  defineNotice('rejected', {}),
  defineNotice('change_approved', {}),
  defineNotice('change_rejected', {}),
  defineNotice('commodities_added', { commodities }),
  defineNotice('commodities_removed', { commodities }),
  defineNotice('limit_changed', { limitTHB: z.number().nullable() }),
  defineNotice('suspended', {}),
  defineNotice('reinstated', {}),
  defineNotice('licence_expiring', {
    expiresOn,
    commodity: commodity.optional(),
  }),
  defineNotice('licence_expired', { expiresOn, commodity }),
] as const;
export type BuyerNotice = z.output<(typeof buyerNoticeSchemas)[number]>;
