import type {
  Bidder,
  BidderMatch,
  Shelter,
} from '@kwian/core/contract/admin/auctions';
import type { Auction } from '@kwian/core/contract/auctions/auctions';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/display/AppText';
import { Callout } from '../../../../components/display/Callout';
import { useQuoteFormat } from '../../../../hooks/auctions/useQuoteFormat';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFlags } from '../hooks/useLotFlags';
import { BuyerRow } from './BuyerRow';

interface ShelterCalloutProps {
  shelter: Shelter;
  symbol: Auction['symbol'];
  topBidder: Bidder | undefined;
}

function ShelterCallout({
  shelter,
  symbol,
  topBidder,
}: ShelterCalloutProps): ReactElement {
  const { t } = useTranslation();
  const lot = useQuoteFormat(symbol);
  const sentences: string[] = [
    t('adminAuctions.flags.shelterMessage', {
      top: lot.tonnes(shelter.topT),
      topPrice: lot.price(shelter.topPriceTHB),
      sheltered: lot.tonnes(shelter.shelteredT),
      shelteredPrice: lot.price(shelter.shelteredPriceTHB),
    }),
  ];
  if (shelter.bestRefusedTHB !== null)
    sentences.push(
      t('adminAuctions.flags.bestRefused', {
        price: lot.price(shelter.bestRefusedTHB),
      }),
    );
  return (
    <Callout
      tone="warning"
      icon={Flag}
      title={t('adminAuctions.flags.shelter')}
      message={sentences.join(' ')}
    >
      {topBidder && (
        <BuyerRow
          flush
          buyer={topBidder}
          subtitle={t('adminAuctions.flags.topBidder')}
        />
      )}
    </Callout>
  );
}

function MatchCallout({ match }: { match: BidderMatch }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const omittedCount = match.bidderCount - match.bidders.length;
  return (
    <Callout
      tone="warning"
      icon={Flag}
      title={t('adminAuctions.flags.match')}
      message={format.join(
        ...match.shares.map(kind => t(`admin.review.shares.${kind}`)),
      )}
    >
      {match.bidders.map(bidder => (
        <BuyerRow
          key={bidder.buyerId}
          flush
          buyer={bidder}
          value={bidder.bidderCode}
        />
      ))}
      {omittedCount > 0 && (
        <AppText variant="caption">
          {t('adminAuctions.flags.moreBidders', { total: omittedCount })}
        </AppText>
      )}
    </Callout>
  );
}

interface FlagCalloutsProps {
  auction: Auction;
  bidders: ReadonlyMap<string, Bidder>;
}

export function FlagCallouts({
  auction,
  bidders,
}: FlagCalloutsProps): ReactElement {
  const { t } = useTranslation();
  const { getFlags, hasFailed } = useLotFlags([auction]);
  const { shelter, matches } = getFlags(auction) ?? {};
  return (
    <>
      {hasFailed && (
        <Callout tone="neutral" message={t('adminAuctions.flags.failed')} />
      )}
      {shelter && (
        <ShelterCallout
          shelter={shelter}
          symbol={auction.symbol}
          topBidder={[...bidders.values()].find(
            ({ buyerId }) => buyerId === shelter.topBuyerId,
          )}
        />
      )}
      {matches?.map((match, index) => (
        <MatchCallout key={index} match={match} />
      ))}
    </>
  );
}
