import {
  auctionRoutes,
  type Auction,
  type AuctionStatus,
} from '@kwian/core/contract/auctions/auctions';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { MAX_PAGE_SIZE } from '@kwian/core/limits';
import { RefusedError, type Client } from '../../../server/test/support/client';
import { Scenario } from '../../../server/test/support/scenario';
import { TEST_LOGINS, TEST_PASSWORD } from '../logins';
import {
  BUYERS,
  COOPERATIVES,
  type BuyerKey,
  type CooperativeKey,
} from './cast';

/** Whoever is trying the app may suspend a rival or retire a symbol, and the rest trade on. */
export async function unlessRefused<Result>(
  attempt: Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await attempt;
  } catch (error) {
    if (error instanceof RefusedError) return undefined;
    throw error;
  }
}

/** The demo's people, each a client of the real API. */
export class DemoScenario extends Scenario {
  private readonly clients = new Map([[TEST_LOGINS.admin.email, this.admin]]);
  private readonly albums = new Map<Client, Record<string, string[]>>();
  private readonly symbolIds = new Map<string, string>();

  person(email: string): Client {
    const client = this.clients.get(email) ?? this.visitor();
    this.clients.set(email, client);
    return client;
  }

  trader(key: BuyerKey): Client {
    return this.person(BUYERS[key].email);
  }

  staffOf(key: CooperativeKey): Client {
    return this.person(COOPERATIVES[key].email);
  }

  async signEveryoneIn(): Promise<void> {
    const everyone = [
      TEST_LOGINS.admin,
      ...Object.values(BUYERS),
      ...Object.values(COOPERATIVES),
    ];
    await Promise.all(
      everyone.map(({ email }) =>
        unlessRefused(
          this.person(email).signIn({ email, password: TEST_PASSWORD }),
        ),
      ),
    );
  }

  async auctions(reader: Client, status: AuctionStatus): Promise<Auction[]> {
    const query = { status, limit: MAX_PAGE_SIZE };
    return (await reader.call(auctionRoutes.list, { query })).items;
  }

  async symbolId(reader: Client, code: string): Promise<string> {
    if (!this.symbolIds.has(code)) {
      const query = { search: code, includeRetired: true };
      const { items } = await reader.call(symbolRoutes.list, { query });
      for (const symbol of items) this.symbolIds.set(symbol.code, symbol.id);
    }
    const id = this.symbolIds.get(code);
    if (!id) throw new Error(`The catalogue has no ${code}`);
    return id;
  }

  /** Draws and uploads a set of photos the first time that it is asked for. */
  async album(
    owner: Client,
    name: string,
    draw: () => Promise<Buffer[]>,
  ): Promise<string[]> {
    const own = this.albums.get(owner);
    const urls =
      own?.[name] ??
      (await Promise.all((await draw()).map(jpeg => this.photo(owner, jpeg))));
    this.albums.set(owner, { ...own, [name]: urls });
    return urls;
  }
}
