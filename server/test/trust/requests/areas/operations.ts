import type { Maker } from '../makers';

export const access = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
401     403    403         403     403          ok     GET /admin/storage
401     403    403         403     403          ok     POST /admin/storage/rewrite
`;

export const examples: Record<string, Maker> = {
  // The stage has live lots, which would block the rewrite that another example's erasure left pending.
  'desk.rewriteDatabase': ({ market }) => {
    market.store.run(
      "UPDATE deletion_requests SET swept = 1 WHERE state = 'done'",
    );
    return {};
  },
};
