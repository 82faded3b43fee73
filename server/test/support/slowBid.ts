import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import type { Client } from './client';

/**
 * Sends only the head of a bid for 10 t at 15,000, and waits until the server has it.
 * The returned function sends the body and gives the status.
 */
export async function beginBid(
  buyer: Client,
  auction: { id: string },
): Promise<() => Promise<number | undefined>> {
  const sending = request(`${buyer.server.url}/auctions/${auction.id}/bids`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${buyer.session.accessToken}`,
      expect: '100-continue',
    },
  });
  await once(sending, 'continue');
  return async () => {
    sending.end(JSON.stringify({ qtyT: 10, priceTHB: 15_000 }));
    const [response] = (await once(sending, 'response')) as [IncomingMessage];
    return response.resume().statusCode;
  };
}
