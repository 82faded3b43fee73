import { useIsFocused } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Callout } from '../../../components/display/Callout';
import { Stack } from '../../../components/layout/Stack';
import { useObservable } from '../../../hooks/app/useObservable';
import { useSentBids } from '../../../hooks/auctions/useSentBids';
import { useFormat } from '../../../i18n/useFormat';
import { isUnsettled, type SentBid } from '../../../store/SentBids';
import type { Tone } from '../../../theme/colors';
import { wordSentBid } from './wordSentBid';

const TONES: Record<SentBid['fate'], Tone> = {
  sending: 'neutral',
  unknown: 'warning',
  placed: 'success',
  not_placed: 'danger',
};

interface BidNewsProps {
  /** The key of the bid that an open confirm sheet speaks for. */
  exceptKey?: string;
  style?: StyleProp<ViewStyle>;
}

/** What became of bids, in any auction, that were not answered while the buyer waited. */
export const BidNews = memo(function BidNews({
  exceptKey,
  style,
}: BidNewsProps): ReactElement | null {
  const format = useFormat();
  const sentBids = useSentBids();
  const bids = useObservable(sentBids.state).untold.filter(
    bid => bid.idempotencyKey !== exceptKey,
  );
  // A covered screen would have a screen reader say it twice.
  const isFocused = useIsFocused();
  if (!isFocused || bids.length === 0) return null;
  return (
    <Stack gap="sm" aria-live="polite" style={style}>
      {bids.map(bid => {
        const { title, body } = wordSentBid(bid, format);
        return (
          <Callout
            key={bid.idempotencyKey}
            tone={TONES[bid.fate]}
            title={title}
            message={body}
            onDismiss={
              isUnsettled(bid) ? undefined : (): void => sentBids.dismiss(bid)
            }
          />
        );
      })}
    </Stack>
  );
});
