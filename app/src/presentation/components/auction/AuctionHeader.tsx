import { formatLotNumber } from '@kwian/core/format/lotName';
import { memo, type ReactElement } from 'react';
import { useFormat } from '../../i18n/useFormat';
import { ScreenHeader } from '../layout/ScreenHeader';
import {
  compareAuctionFields,
  type AuctionFields,
} from './compareAuctionFields';
import { HeaderClock } from './HeaderClock';
import { TIMING_FIELDS } from './usePhase';

const FIELDS = [
  ...TIMING_FIELDS,
  'lotNumber',
  'symbol',
  'cooperative',
] as const;

/** The lot's name and its countdown, for a `Screen` without a header of its own. */
export const AuctionHeader = memo(function AuctionHeader({
  auction,
}: {
  auction: AuctionFields<typeof FIELDS>;
}): ReactElement {
  const format = useFormat();
  return (
    <ScreenHeader
      brand
      title={format.localized(auction.symbol.name)}
      subtitle={format.join(
        formatLotNumber(auction.lotNumber, format.language),
        auction.cooperative.name,
      )}
      actions={<HeaderClock auction={auction} />}
    />
  );
}, compareAuctionFields(FIELDS));
