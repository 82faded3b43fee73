import { auctionRoutes } from '@kwian/core/contract/auctions/auctions';
import { authRoutes } from '@kwian/core/contract/members/auth';
import {
  cooperativeRoutes,
  INVITATION_DAYS,
} from '@kwian/core/contract/members/cooperatives';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import { DAY_MS } from '@kwian/core/limits';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { at } from '../offers/terms';
import { PASSWORD } from '../support/samples';
import type { Cooperative } from '../support/scenario';
import { startMarket, type TestMarket } from '../support/testMarket';

let market: TestMarket;
let coop: Cooperative;
let serial = 0;

beforeAll(async () => {
  market = await startMarket();
  coop = await market.cooperative();
});
afterAll(() => market.stop());

const signup = (
  invitationCode: string,
  email = `clerk${++serial}@example.com`,
) => ({
  body: { email, password: PASSWORD, invitationCode },
});
const invite = () => market.admin.call(cooperativeRoutes.invite, at(coop));
const refusedJoin = (code: string, email?: string) =>
  market.visitor().refusal(authRoutes.signup, signup(code, email));

describe('the register of cooperatives', () => {
  const details = {
    name: 'สหกรณ์การเกษตรแม่แตง',
    province: 'เชียงใหม่',
    lat: 19.12,
    lng: 98.94,
  };

  it('keeps a contact, finds a name as people type it, and takes corrections', async () => {
    const made = await market.admin.call(cooperativeRoutes.register, {
      body: { ...details, contactName: ' สมศรี ', phone: '๐๘๑-๒๓๔-๕๖๗๘' },
    });
    expect(made).toMatchObject({
      ...details,
      contactName: 'สมศรี',
      phone: '+66812345678',
      address: null,
    });

    const found = await market.admin.call(cooperativeRoutes.list, {
      query: { search: 'เเม่เเตง' },
    });
    expect(found.items).toEqual([made]);

    const corrected = await market.admin.call(cooperativeRoutes.update, {
      ...at(made),
      body: { ...details, province: 'ลำพูน' },
    });
    expect(corrected).toMatchObject({
      id: made.id,
      province: 'ลำพูน',
      phone: null,
    });
  });

  it('does not create a cooperative by correcting or inviting to an unknown one', async () => {
    const unknown = { params: { id: 'unknown' }, body: details };
    for (const route of [cooperativeRoutes.update, cooperativeRoutes.invite]) {
      expect((await market.admin.refusal(route, unknown)).status).toBe(404);
    }
  });
});

describe('an invitation', () => {
  it.each([
    ['in lower case', (code: string) => code.toLowerCase()],
    ['without dashes', (code: string) => code.replaceAll('-', '')],
    [
      'with spaces and long dashes',
      (code: string) => ` ${code.replaceAll('-', ' – ')} `,
    ],
    [
      'in Thai numerals',
      (code: string) =>
        code.replace(/\d/g, digit => '๐๑๒๓๔๕๖๗๘๙'.charAt(Number(digit))),
    ],
  ])('makes a seller of that cooperative when typed %s', async (_, type) => {
    const { code } = await invite();
    const clerk = await market.visitor().signUp(signup(type(code)).body);
    expect(clerk.session.user.role).toBe('seller');
    expect(await clerk.call(cooperativeRoutes.mine)).toMatchObject({
      id: coop.id,
      deliveryRecord: { onTime: 0, total: 0 },
    });
  });

  it('is stored only as a hash', async () => {
    const { code } = await invite();
    const stored = JSON.stringify(
      market.store.all('SELECT * FROM invitations'),
    );
    expect(code).toMatch(/^[A-Z2-9]{4}-[A-Z2-9]{4}-[A-Z2-9]{4}$/);
    expect(stored.replaceAll('-', '').toUpperCase()).not.toContain(
      code.replaceAll('-', ''),
    );
  });

  it('admits one of two people who use it at once', async () => {
    const { code } = await invite();
    const replies = await Promise.all(
      [1, 2].map(() => market.visitor().send(authRoutes.signup, signup(code))),
    );
    expect(replies.filter(reply => reply.status >= 400)).toMatchObject([
      { status: 409, body: { code: 'invitation_used' } },
    ]);
  });

  it('stays good after a sign-up that fails', async () => {
    const { code } = await invite();
    await refusedJoin(code, coop.seller.email);
    const clerk = await market.visitor().signUp(signup(code).body);
    expect(clerk.session.user.role).toBe('seller');
  });

  it('can be revoked', async () => {
    const { id, code } = await invite();
    await market.admin.call(cooperativeRoutes.revokeInvitation, {
      params: { id: coop.id, invitationId: id },
    });
    const refusal = await refusedJoin(code);
    expect(refusal.code).toBe('invitation_unknown');
    expect(refusal.fields).toHaveProperty('invitationCode');
  });

  it('expires, and leaves the list of open ones', async () => {
    const { id, code } = await invite();
    const open = async () =>
      (
        await market.admin.call(cooperativeRoutes.get, at(coop))
      ).invitations.map(each => each.id);
    expect(await open()).toContain(id);
    await market.advance(INVITATION_DAYS * DAY_MS);
    expect((await refusedJoin(code)).code).toBe('invitation_expired');
    expect(await open()).toEqual([]);
  });
});

describe('staff', () => {
  it('can never bid', async () => {
    const auction = await market.offer(coop.seller);
    const refusal = await coop.seller.refusal(auctionRoutes.bid, {
      ...at(auction),
      body: { priceTHB: 15_000, qtyT: 1 },
    });
    expect(refusal.status).toBe(403);
  });

  it('lose access when removed, while their offers stand', async () => {
    const leaver = await market.seller(coop);
    const auction = await market.offer(leaver);
    await market.admin.call(cooperativeRoutes.removeStaff, {
      params: { id: coop.id, userId: leaver.userId },
    });

    expect((await leaver.refusal(cooperativeRoutes.mine)).status).toBe(401);
    const { staff } = await market.admin.call(cooperativeRoutes.get, at(coop));
    expect(staff.map(member => member.userId)).not.toContain(leaver.userId);
    expect((await market.auction(auction)).status).toBe('live');
    const { commitment } = await coop.seller.call(offerRoutes.get, at(auction));
    expect(commitment).toMatchObject({ userId: leaver.userId, email: null });
  });

  it('are the only accounts that this route removes', async () => {
    const refusal = await market.admin.refusal(cooperativeRoutes.removeStaff, {
      params: { id: coop.id, userId: market.admin.userId },
    });
    expect(refusal.status).toBe(404);
  });
});
