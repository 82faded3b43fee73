import type { ComponentProps, ReactElement } from 'react';
import { AdminAuctionScreen } from '../screens/admin/auctions/AdminAuctionScreen';
import { AdminAuctionsScreen } from '../screens/admin/auctions/AdminAuctionsScreen';
import { AuctionDetailScreen } from '../screens/auctions/AuctionDetailScreen';
import { AuctionsScreen } from '../screens/auctions/AuctionsScreen';
import { useIsAdmin } from './stage';

// Both roles use the same route names, so no link to an auction needs to know who follows it.

export const AuctionsRoute = (): ReactElement =>
  useIsAdmin() ? (
    <AdminAuctionsScreen route={{ params: undefined }} />
  ) : (
    <AuctionsScreen />
  );

export const AuctionDetailRoute = (
  props: ComponentProps<typeof AuctionDetailScreen>,
): ReactElement =>
  useIsAdmin() ? (
    <AdminAuctionScreen {...props} />
  ) : (
    <AuctionDetailScreen {...props} />
  );
