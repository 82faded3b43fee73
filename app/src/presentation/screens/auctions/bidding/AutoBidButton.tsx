import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { getActiveAutoBid } from '@kwian/core/rules/auctions/bidPreview';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';
import { useButtonRowStyles } from './buttonRowStyles';

interface AutoBidButtonProps {
  auction: Auction;
  disabled: boolean;
  onPress: () => void;
}

/** Before the opening it is the only way to bid, so it takes the bid button's place. */
export function AutoBidButton({
  auction,
  ...button
}: AutoBidButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useButtonRowStyles();
  const lot = useQuoteFormat(auction.symbol);
  const autoBid = getActiveAutoBid(auction);
  const isMain = auction.status === 'scheduled';
  return (
    <Button
      {...button}
      label={t(autoBid ? 'bidding.auto.change' : 'bidding.auto.open')}
      detail={autoBid && lot.amount(autoBid.maxPriceTHB)}
      variant={isMain ? 'primary' : 'secondary'}
      style={isMain ? styles.main : styles.side}
    />
  );
}
