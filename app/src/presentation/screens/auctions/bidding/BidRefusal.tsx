import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/display/Callout';
import type { LotFormat } from '../../../i18n/useLotFormat';

interface BidRefusalProps {
  message: string;
  /** Offered as the way out. Taking it leads to a fresh confirmation, never straight to a bid. */
  neededTHB?: number;
  lot: LotFormat;
  onChangePrice: (priceTHB: number) => void;
}

export function BidRefusal({
  message,
  neededTHB,
  lot,
  onChangePrice,
}: BidRefusalProps): ReactElement {
  const { t } = useTranslation();
  const action =
    neededTHB === undefined
      ? undefined
      : {
          label: t('bidding.changeTo', { price: lot.price(neededTHB) }),
          onPress: () => onChangePrice(neededTHB),
        };
  return <Callout tone="danger" message={message} action={action} />;
}
