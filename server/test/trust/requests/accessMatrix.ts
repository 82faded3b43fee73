import type { Route } from '@kwian/core/contract/route';

// Written from what each role is meant to do, and never from a route's own `access`.
// Whatever a request names belongs to `buyer`, or to the cooperative of `seller`.
const TABLE = `
nobody  buyer  otherBuyer  seller  otherSeller  admin  route
ok      ok     ok          ok      ok           ok     GET /health
ok      ok     ok          ok      ok           ok     GET /ping
ok      ok     ok          ok      ok           ok     GET /time
ok      ok     ok          ok      ok           ok     GET /contact
ok      ok     ok          ok      ok           ok     GET /rate
ok      ok     ok          ok      ok           ok     POST /enquiries
ok      ok     ok          ok      ok           ok     POST /auth/signup
ok      ok     ok          ok      ok           ok     POST /auth/login
ok      ok     ok          ok      ok           ok     POST /auth/refresh
ok      ok     ok          ok      ok           ok     POST /auth/logout
ok      ok     ok          ok      ok           ok     GET /auth/reset
ok      ok     ok          ok      ok           ok     POST /auth/reset/code
ok      ok     ok          ok      ok           ok     POST /auth/reset

401     ok     ok          ok      ok           ok     POST /auth/password
401     ok     ok          ok      ok           ok     POST /uploads
401     ok     404         404     404          ok     GET /uploads/:id
401     ok     ok          ok      ok           ok     GET /notifications
401     ok     ok          ok      ok           ok     GET /notifications/unread-count
401     ok     ok          ok      ok           ok     POST /notifications/read
401     ok     404         404     404          404    POST /notifications/:id/read
401     ok     ok          ok      ok           ok     GET /symbols
401     ok     ok          ok      ok           ok     GET /symbols/:id
401     403    403         ok      404          ok     PUT /symbols/:id
401     403    403         ok      ok           ok     GET /holidays
401     ok     ok          ok      ok           ok     GET /auctions
401     ok     ok          ok      404          ok     GET /auctions/:id
401     ok     ok          ok      ok           403    GET /orders
401     ok     ok          ok      ok           403    GET /orders.csv
401     ok     404         ok      404          403    GET /orders/:id
401     ok     ok          ok      ok           403    POST /deletion-requests
401     ok     ok          ok      ok           403    GET /deletion-requests/open

401     ok     ok          403     403          403    GET /profile
401     ok     422         403     403          403    PUT /profile
401     ok     ok          403     403          403    PUT /profile/language
401     ok     ok          403     403          403    PUT /follows/:symbolId
401     ok     ok          403     403          403    DELETE /follows/:symbolId
401     ok     ok          403     403          403    POST /auctions/:id/bids
401     ok     ok          403     403          403    POST /auctions/:id/bids/resolve
401     ok     ok          403     403          403    GET /bids/totals
401     ok     404         403     403          403    POST /orders/:id/receive
401     ok     404         403     403          403    POST /orders/:id/dispute

401     403    403         ok      ok           403    GET /coop/cooperative
401     403    403         ok      ok           403    POST /coop/symbols
401     403    403         ok      ok           403    POST /coop/symbols/advice
401     403    403         ok      ok           403    POST /coop/auctions
401     403    403         ok      404          403    GET /coop/auctions/:id
401     403    403         ok      404          403    PUT /coop/auctions/:id
401     403    403         ok      404          403    POST /coop/auctions/:id/cancel
401     403    403         ok      404          403    POST /coop/auctions/:id/skip
401     403    403         ok      404          403    POST /coop/auctions/:id/restore
401     403    403         ok      404          403    POST /coop/auctions/:id/reoffer
401     403    403         ok      ok           403    GET /coop/schedules
401     403    403         ok      ok           403    POST /coop/schedules
401     403    403         ok      404          403    GET /coop/schedules/:id
401     403    403         ok      404          403    PUT /coop/schedules/:id
401     403    403         ok      404          403    POST /coop/schedules/:id/pause
401     403    403         ok      404          403    POST /coop/schedules/:id/resume
401     403    403         ok      404          403    POST /coop/schedules/:id/end
401     403    403         ok      404          403    POST /coop/orders/:id/deliver
401     403    403         ok      404          403    POST /coop/orders/:id/answer

401     403    403         403     403          ok     GET /admin/counts
401     403    403         403     403          ok     GET /admin/record
401     403    403         403     403          ok     GET /admin/buyers
401     403    403         403     403          ok     GET /admin/buyers/:userId
401     403    403         403     403          ok     POST /admin/buyers/:userId/approve
401     403    403         403     403          ok     POST /admin/buyers/:userId/reject
401     403    403         403     403          ok     POST /admin/buyers/:userId/suspend
401     403    403         403     403          ok     POST /admin/buyers/:userId/reinstate
401     403    403         403     403          ok     GET /admin/cooperatives
401     403    403         403     403          ok     POST /admin/cooperatives
401     403    403         403     403          ok     GET /admin/cooperatives/:id
401     403    403         403     403          ok     PUT /admin/cooperatives/:id
401     403    403         403     403          ok     POST /admin/cooperatives/:id/invitations
401     403    403         403     403          ok     DELETE /admin/cooperatives/:id/invitations/:invitationId
401     403    403         403     403          ok     DELETE /admin/cooperatives/:id/staff/:userId
401     403    403         403     403          ok     POST /admin/symbols/:id/retire
401     403    403         403     403          ok     POST /admin/auctions/:id/cancel
401     403    403         403     403          ok     POST /admin/holidays
401     403    403         403     403          ok     DELETE /admin/holidays/:day
401     403    403         403     403          ok     GET /admin/disputes
401     403    403         403     403          ok     GET /admin/disputes/:id
401     403    403         403     403          ok     POST /admin/disputes/:id/resolve
401     403    403         403     403          ok     GET /admin/deletion-requests
401     403    403         403     403          ok     POST /admin/deletion-requests/:id/complete
401     403    403         403     403          ok     GET /admin/enquiries
401     403    403         403     403          ok     DELETE /admin/enquiries/:id
401     403    403         403     403          ok     PUT /admin/rate
`;

type Outcomes = Record<string, string>;

const [heading, ...rows] = TABLE.trim()
  .split(/\n+/)
  .map(line => line.split(/ {2,}/));

/** For each route, what each caller gets: "ok", or the status of the refusal. */
export const ACCESS: Record<string, Outcomes> = Object.fromEntries(
  rows.map(cells => [
    cells.at(-1),
    Object.fromEntries(
      heading.slice(0, -1).map((caller, column) => [caller, cells[column]]),
    ),
  ]),
);

export const labelOf = ({ method, path }: Route) => `${method} ${path}`;
