import {
  auctionRoutes,
  type AuctionDetail,
} from '@kwian/core/contract/auctions/auctions';
import { fireEvent, screen } from '@testing-library/react-native';
import { AuctionDetailScreen } from '../../src/presentation/screens/auctions/AuctionDetailScreen';
import { settle, TestApp } from '../support/TestApp';

export async function showAuction(
  auction: AuctionDetail,
  app = new TestApp(),
  opensAutoBid = false,
) {
  // The answer is held back until `settle`, so that what it sets off happens inside `act`.
  let release: (auction: AuctionDetail) => void;
  const answer = new Promise<AuctionDetail>(resolve => (release = resolve));
  app.api.respond(auctionRoutes.get, () => answer);
  await app.show(
    <AuctionDetailScreen
      route={{ params: { auctionId: auction.id, opensAutoBid } }}
    />,
  );
  await settle(() => release(auction));
  return app;
}

export const getBidButton = () =>
  screen.getByText(/^(Bid$|Bid placed|Bid ฿|Raise to ฿)/);
export const getConfirmButton = () => screen.getByText(/^Confirm ฿/);

export const getPosition = () => screen.getByLabelText('My position');

export const tap = (target: ReturnType<typeof getBidButton>) =>
  settle(() => fireEvent.press(target));

/** An open sheet's field comes after the bid box's. */
export const getField = (label: string) =>
  screen.getAllByLabelText(label).slice(-1)[0];

export const type = (label: string, text: string) =>
  settle(() => fireEvent.changeText(getField(label), text));

export const sentBids = (app: TestApp) =>
  app.api.callsTo(auctionRoutes.bid).map(({ body }) => body);
