import { rateRoutes } from '@kwian/core/contract/admin/rate';
import { sending, type Maker } from '../makers';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
ok      ok     ok          ok      ok           ok     GET /health
ok      ok     ok          ok      ok           ok     GET /ping
ok      ok     ok          ok      ok           ok     GET /time
ok      ok     ok          ok      ok           ok     GET /contact
ok      ok     ok          ok      ok           ok     GET /rate
401     403    403         403     403          ok     PUT /admin/rate
`;

export const examples: Record<string, Maker> = {
  'rate.set': sending({ thbPerUsd: 35.2 }),
  'rate.get': async ({ market }) => {
    await market.admin.call(rateRoutes.set, { body: { thbPerUsd: 35.2 } });
    return {};
  },
};
