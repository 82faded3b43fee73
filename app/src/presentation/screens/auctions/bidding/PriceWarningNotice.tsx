import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { formatBaht } from '@kwian/core/format/numbers';
import type { PriceWarning } from '@kwian/core/rules/auctions/priceWarning';
import { createPriceSchema } from '@kwian/core/rules/auctions/typedPrice';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/display/Callout';
import { TextField } from '../../../components/inputs/TextField';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';

interface RetypedPriceProps {
  auction: Pick<Auction, 'symbol' | 'minPriceTHB'>;
  priceTHB: number;
  onRetyped: (isMatch: boolean) => void;
}

function RetypedPrice({
  auction: { symbol, minPriceTHB },
  priceTHB,
  onRetyped,
}: RetypedPriceProps): ReactElement {
  const { t } = useTranslation();
  const { priceUnit, formatPriceUnit } = useQuoteFormat(symbol);
  const [text, setText] = useState('');
  const schema = createPriceSchema({
    commodity: symbol.commodity,
    minPriceTHB,
    priceUnit,
  });
  const typedTHB = schema.safeParse(text).data ?? 0;
  // A figure under the minimum is taken to be half typed.
  const isDifferent = typedTHB >= minPriceTHB && typedTHB !== priceTHB;
  return (
    <TextField
      label={t('bidding.warning.retype')}
      unit={formatPriceUnit()}
      error={isDifferent ? t('bidding.warning.mismatch') : undefined}
      inputMode="decimal"
      value={text}
      onChangeText={typed => {
        setText(typed);
        onRetyped(schema.safeParse(typed).data === priceTHB);
      }}
    />
  );
}

interface PriceWarningNoticeProps extends RetypedPriceProps {
  kind: 'bid' | 'auto_bid';
  warning: PriceWarning;
  children?: ReactNode;
}

/** The second look at a price that may be a typing error. */
export function PriceWarningNotice({
  kind,
  warning,
  children,
  ...retyped
}: PriceWarningNoticeProps): ReactElement {
  const { t } = useTranslation();
  const lot = useQuoteFormat(retyped.auction.symbol);
  const textKey = warning.jumpTHB === undefined ? kind : 'jump';
  const figures = {
    excess: formatBaht(warning.excessTHB),
    price: lot.price(warning.jumpTHB ?? retyped.priceTHB),
    reference: lot.price(warning.referenceTHB),
  };
  return (
    <>
      <Callout
        tone="warning"
        title={t(`bidding.warning.${textKey}.title`, figures)}
        message={t(`bidding.warning.${textKey}.message`, figures)}
      >
        {children}
      </Callout>
      {warning.needsRetyping && <RetypedPrice {...retyped} />}
    </>
  );
}
