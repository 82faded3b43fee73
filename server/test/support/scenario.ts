import { buyerRoutes } from '@kwian/core/contract/admin/buyers';
import {
  auctionRoutes,
  type Auction,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import {
  autoBidRoutes,
  type AutoBid,
} from '@kwian/core/contract/auctions/autoBids';
import type { Bid } from '@kwian/core/contract/auctions/bids';
import { interventionRoutes } from '@kwian/core/contract/auctions/interventions';
import type { Commodity } from '@kwian/core/contract/common/fields';
import type { RouteInput } from '@kwian/core/contract/common/route';
import {
  cooperativeRoutes,
  type CooperativeInput,
} from '@kwian/core/contract/members/cooperatives';
import {
  profileRoutes,
  type ProfileInput,
} from '@kwian/core/contract/members/profile';
import { offerRoutes } from '@kwian/core/contract/offers/offers';
import {
  notificationRoutes,
  type Notification,
} from '@kwian/core/contract/services/notifications';
import { uploadRoutes } from '@kwian/core/contract/services/uploads';
import {
  symbolRoutes,
  type ListedSymbol,
} from '@kwian/core/contract/symbols/symbols';
import { MAX_PAGE_SIZE } from '@kwian/core/limits';
import type { Clock } from '../../src/platform/clock';
import { Client } from './client';
import { Listener } from './listener';
import { PASSWORD, photoForm, samplePhoto, sampleProfile } from './samples';

export const ADMIN_LOGIN = { email: 'admin@example.com', password: PASSWORD };

export interface Cooperative {
  readonly id: string;
  readonly name: string;
  readonly seller: Client;
}

type OfferBody = RouteInput<typeof offerRoutes.publish>['body'];
type BuyerDetails = Partial<ProfileInput> & { email?: string };

/**
 * Sets scenes through the real API of the server at `url`. Sign `admin` in first.
 * Each user has the password PASSWORD.
 */
export class Scenario<C extends Clock = Clock> {
  readonly admin: Client;
  private serial = 0;

  constructor(
    public url: string,
    readonly clock: C,
  ) {
    this.admin = this.visitor();
  }

  /** Somebody who has not signed in. */
  visitor(): Client {
    return new Client(this, this.clock);
  }

  /** A buyer's account without a profile. */
  signUp(email = `buyer${++this.serial}@example.com`): Promise<Client> {
    return this.visitor().signUp({ email, password: PASSWORD });
  }

  /** The same user in a second session, as on another phone. */
  signInAgain({ email }: Client): Promise<Client> {
    return this.visitor().signIn({ email, password: PASSWORD });
  }

  async pendingBuyer({
    email,
    ...details
  }: BuyerDetails = {}): Promise<Client> {
    const buyer = await this.signUp(email);
    const profile = sampleProfile(++this.serial, await this.photo(buyer));
    await buyer.call(profileRoutes.save, { body: { ...profile, ...details } });
    return buyer;
  }

  async approve(buyer: Client): Promise<void> {
    const { revision } = await buyer.call(profileRoutes.get);
    await this.admin.call(buyerRoutes.approve, {
      params: { userId: buyer.userId },
      body: { revision },
    });
  }

  /** A verified buyer. */
  async buyer(details?: BuyerDetails): Promise<Client> {
    const buyer = await this.pendingBuyer(details);
    await this.approve(buyer);
    return buyer;
  }

  /** A cooperative with one seller. */
  async cooperative(
    details: Partial<CooperativeInput> = {},
  ): Promise<Cooperative> {
    const { id, name } = await this.admin.call(cooperativeRoutes.register, {
      body: {
        name: `Thung Kula Cooperative ${++this.serial}`,
        province: 'Roi Et',
        lat: 15.6,
        lng: 103.8,
        ...details,
      },
    });
    return { id, name, seller: await this.seller({ id }) };
  }

  async invitation({ id }: { id: string }): Promise<string> {
    const params = { id };
    return (await this.admin.call(cooperativeRoutes.invite, { params })).code;
  }

  /** Another member of a cooperative's staff. */
  async seller(
    cooperative: { id: string },
    email = `seller${++this.serial}@example.com`,
  ): Promise<Client> {
    const invitationCode = await this.invitation(cooperative);
    return this.visitor().signUp({ email, password: PASSWORD, invitationCode });
  }

  /** The catalogue's first symbol of a commodity. */
  async symbol(commodity: Commodity = 'rice'): Promise<ListedSymbol> {
    const query = { commodity, limit: 1 };
    const [symbol] = (await this.admin.call(symbolRoutes.list, { query }))
      .items;
    if (!symbol) throw new Error(`The catalogue has no ${commodity} symbol`);
    return symbol;
  }

  /** By default the lot of the worked examples: 50 t from 15,000 by 100, live for 30 minutes. */
  async offer(
    seller: Client,
    terms: Partial<OfferBody> = {},
  ): Promise<Auction> {
    return seller.call(offerRoutes.publish, {
      body: {
        symbolId: terms.symbolId ?? (await this.symbol()).id,
        volumeT: 50,
        minPriceTHB: 15_000,
        tickTHB: 100,
        durationMin: 30,
        commitsToDelivery: true,
        ...terms,
      },
    });
  }

  auction({ id }: { id: string }, reader = this.admin): Promise<AuctionDetail> {
    return reader.call(auctionRoutes.get, { params: { id } });
  }

  /** Reads like "30 t at 16,000". */
  bid(
    buyer: Client,
    { id }: { id: string },
    qtyT: number,
    priceTHB: number,
    more: { replacesBidId?: string; idempotencyKey?: string } = {},
  ): Promise<Bid> {
    return buyer.call(auctionRoutes.bid, {
      params: { id },
      body: { qtyT, priceTHB, replacesBidId: more.replacesBidId },
      idempotencyKey: more.idempotencyKey,
    });
  }

  /** Reads like "30 t up to 16,000". */
  setAutoBid(
    buyer: Client,
    { id }: { id: string },
    qtyT: number,
    maxPriceTHB: number,
    idempotencyKey?: string,
  ): Promise<AutoBid> {
    return buyer.call(autoBidRoutes.setAutoBid, {
      params: { id },
      body: { qtyT, maxPriceTHB },
      idempotencyKey,
    });
  }

  holdAuction(
    { id }: { id: string },
    reason = 'The weighbridge is being checked',
  ): Promise<Auction> {
    return this.admin.call(interventionRoutes.hold, {
      params: { id },
      body: { reason },
    });
  }

  resumeAuction({ id }: { id: string }): Promise<Auction> {
    return this.admin.call(interventionRoutes.resume, { params: { id } });
  }

  voidBid({ id }: { id: string }, reason = 'A slipped digit'): Promise<Bid> {
    return this.admin.call(interventionRoutes.voidBid, {
      params: { id },
      body: { reason },
    });
  }

  /** Uploads a photo and returns its URL. */
  async photo(uploader: Client, bytes?: Uint8Array): Promise<string> {
    const body = photoForm(bytes ?? (await samplePhoto()));
    return (await uploader.call(uploadRoutes.create, { body })).url;
  }

  /** The newest notifications of a user. */
  async notifications(user: Client): Promise<Notification[]> {
    const query = { limit: MAX_PAGE_SIZE };
    return (await user.call(notificationRoutes.list, { query })).items;
  }

  /** A user's socket, in the room of `auction` if one is given. */
  async listen(user: Client, auction?: { id: string }): Promise<Listener> {
    const listener = await Listener.of(user);
    const joined = auction && (await listener.join(auction.id));
    if (joined && !joined.ok) throw new Error(`Join refused: ${joined.code}`);
    return listener;
  }
}
