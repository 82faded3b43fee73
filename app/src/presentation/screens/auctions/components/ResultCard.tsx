import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { formatCancelReason } from '@kwian/core/format/cancellation';
import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Gavel from 'lucide-react-native/icons/gavel';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Callout } from '../../../components/display/Callout';
import { DetailRow } from '../../../components/display/DetailRow';
import { Card } from '../../../components/layout/Card';
import { Outcome, type OutcomeProps } from '../../../components/states/Outcome';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';
import { useFormat } from '../../../i18n/useFormat';

interface ResultProps {
  auction: AuctionDetail;
}

function useHeadline(auction: AuctionDetail): OutcomeProps {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useQuoteFormat(auction.symbol);
  const mine = auction.myPosition;
  if (auction.status === 'cancelled')
    return {
      icon: Ban,
      tone: 'danger',
      title: t('auctions.result.cancelled'),
      message: t('auctions.result.cancelledMessage'),
    };
  if (!mine)
    return {
      icon: Gavel,
      title: t('auctions.result.closed'),
      message:
        auction.coveredT === 0 ? t('auctions.result.unsoldMessage') : undefined,
    };
  if (mine.winningT === 0)
    return {
      icon: Gavel,
      tone: 'neutral',
      title: t('auctions.result.lost'),
      message: t('auctions.result.lostMessage'),
    };
  return {
    icon: Trophy,
    tone: 'success',
    title: t(
      mine.winningT < mine.askedT
        ? 'auctions.result.partial'
        : 'auctions.result.won',
      {
        part: format.number(mine.winningT),
        tonnes: lot.tonnes(mine.askedT),
      },
    ),
    message: t('auctions.result.wonMessage', {
      total: format.baht(mine.winningTHB),
      deadline: format.time(auction.deliverBy, 'dateTime'),
    }),
  };
}

function OrderLinks({ auction }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lot = useQuoteFormat(auction.symbol);
  const orders = auction.myBids.flatMap(({ orderId, priceTHB, filledT }) =>
    orderId === null
      ? []
      : { orderId, terms: lot.terms({ priceTHB, qtyT: filledT }) },
  );
  return (
    <>
      {orders.map(({ orderId, terms }) => (
        <Button
          key={orderId}
          label={
            orders.length === 1
              ? t('auctions.result.viewOrder')
              : t('auctions.result.viewOrderOf', { terms })
          }
          onPress={() => navigation.navigate('OrderDetail', { orderId })}
        />
      ))}
    </>
  );
}

function Figures({ auction }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useQuoteFormat(auction.symbol);
  const { soldT = 0, clearingPriceTHB = null } = auction.result ?? {};
  return (
    <Card variant="filled">
      {clearingPriceTHB !== null && (
        <DetailRow
          strong
          label={t('auctions.clearingPrice')}
          value={lot.price(clearingPriceTHB)}
          hint={lot.otherPrice(clearingPriceTHB)}
        />
      )}
      <DetailRow
        label={t('auctions.result.sold')}
        value={t('auctions.result.soldOf', {
          part: format.number(soldT),
          tonnes: lot.tonnes(auction.volumeT),
        })}
      />
      <DetailRow
        label={t('auctions.minimum')}
        value={lot.price(auction.minPriceTHB)}
      />
    </Card>
  );
}

export function ResultCard({ auction }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const headline = useHeadline(auction);
  return (
    <Card variant="raised" aria-live="polite" collapsable={false}>
      <Outcome {...headline}>
        {auction.status === 'cancelled' && (
          <Callout
            tone="neutral"
            title={t('common.reason')}
            message={formatCancelReason(auction, language)}
          />
        )}
        <OrderLinks auction={auction} />
        <Figures auction={auction} />
      </Outcome>
    </Card>
  );
}
