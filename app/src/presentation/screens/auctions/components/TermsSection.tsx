import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { DELIVERY_DAYS } from '@kwian/core/limits';
import { MAX_EXTENSIONS } from '@kwian/core/rules/auctions/auctionTime';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Callout } from '../../../components/display/Callout';
import { DetailRow } from '../../../components/display/DetailRow';
import { Section } from '../../../components/layout/Section';
import { useFormat } from '../../../i18n/useFormat';
import { useLotFormat } from '../../../i18n/useLotFormat';

type TermsSectionProps = Pick<
  AuctionDetail,
  | 'symbol'
  | 'startsAt'
  | 'endsAt'
  | 'deliverBy'
  | 'minBidT'
  | 'lastClearingPrice'
>;

export const TermsSection = memo(function TermsSection({
  symbol,
  startsAt,
  endsAt,
  deliverBy,
  minBidT,
  lastClearingPrice: last,
}: TermsSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lot = useLotFormat(symbol);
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
      <DetailRow
        label={t('auctions.terms.lastClearing')}
        value={last ? lot.price(last.priceTHB) : t('auctions.terms.noTrades')}
        hint={
          last
            ? format.join(
                lot.perKg(last.priceTHB),
                format.time(last.closedAt, 'date'),
              )
            : undefined
        }
      />
      <DetailRow
        label={t('auctions.terms.smallestBid')}
        value={lot.tonnes(minBidT)}
      />
      <DetailRow
        label={t('auctions.terms.opens')}
        value={format.time(startsAt, 'dateTime')}
      />
      <DetailRow
        label={t('auctions.terms.closes')}
        value={format.time(endsAt, 'dateTime')}
        hint={t('auctions.bangkokTime')}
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
});
