import { describeTonnes } from '@kwian/core/format/prices';
import { DELIVERY_DAYS } from '@kwian/core/limits';
import { MAX_EXTENSIONS } from '@kwian/core/rules/auctions/auctionTime';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  compareAuctionFields,
  type AuctionFields,
} from '../../../components/auction/compareAuctionFields';
import { Button } from '../../../components/controls/Button';
import { Callout } from '../../../components/display/Callout';
import { DetailRow } from '../../../components/display/DetailRow';
import { Section } from '../../../components/layout/Section';
import { HaulageNotice } from '../../../components/saleTerms/HaulageNotice';
import { SaleTermsRows } from '../../../components/saleTerms/SaleTermsRows';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';
import { useFormat } from '../../../i18n/useFormat';

const FIELDS = [
  'symbol',
  'definition',
  'cooperative',
  'startsAt',
  'endsAt',
  'heldAt',
  'deliverBy',
  'minPriceTHB',
  'tickTHB',
  'minBidT',
  'lastClearingPrice',
  'outbidRule',
  'paymentDueDays',
  'deliveryRadiusKm',
  'moistureDeductionKgPerT',
] as const;

export const TermsSection = memo(function TermsSection({
  auction,
}: {
  auction: AuctionFields<typeof FIELDS>;
}): ReactElement {
  const {
    symbol,
    startsAt,
    endsAt,
    deliverBy,
    minPriceTHB,
    minBidT,
    lastClearingPrice: last,
  } = auction;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lot = useQuoteFormat(symbol);
  return (
    <Section
      title={t('auctions.terms.title')}
      gap="sm"
      action={
        <Button
          variant="link"
          label={t('auctions.lot.viewSymbol')}
          onPress={() =>
            navigation.navigate('SymbolDetail', { symbolId: symbol.id })
          }
        />
      }
    >
      <HaulageNotice auction={auction} />
      <DetailRow
        label={t('auctions.terms.lastClearing')}
        value={last ? lot.price(last.priceTHB) : t('auctions.terms.noTrades')}
        hint={
          last
            ? format.join(
                lot.otherPrice(last.priceTHB),
                format.time(last.closedAt, 'date'),
              )
            : undefined
        }
      />
      <DetailRow
        label={t('auctions.minimum')}
        value={lot.price(minPriceTHB)}
        hint={lot.otherPrice(minPriceTHB)}
      />
      <DetailRow
        label={t('auctions.tick')}
        value={lot.price(auction.tickTHB)}
      />
      <DetailRow
        label={t('auctions.terms.smallestBid')}
        value={format.localized(describeTonnes(minBidT, symbol.weightBasis))}
      />
      <SaleTermsRows terms={auction} definition={auction.definition} />
      <DetailRow
        label={t('auctions.terms.opens')}
        value={format.time(startsAt, 'dateTime')}
      />
      <DetailRow
        label={t('auctions.terms.closes')}
        value={format.time(endsAt, 'dateTime')}
        hint={t(
          auction.heldAt
            ? 'auctions.terms.movesAfterHold'
            : 'auctions.bangkokTime',
        )}
      />
      <DetailRow
        label={t('auctions.terms.deliverBy')}
        value={format.time(deliverBy, 'dateTime')}
        hint={t('auctions.terms.afterClose', { days: DELIVERY_DAYS })}
      />
      <Callout
        tone="neutral"
        message={t('auctions.terms.rules', { most: MAX_EXTENSIONS })}
      />
    </Section>
  );
}, compareAuctionFields(FIELDS));
