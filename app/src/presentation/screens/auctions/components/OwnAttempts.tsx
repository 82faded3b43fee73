import { bidRoutes, type BidAttempt } from '@kwian/core/contract/auctions/bids';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatRefusalCode } from '../../../components/auction/formatRefusalCode';
import { Button } from '../../../components/controls/Button';
import { QueryView } from '../../../components/data/QueryView';
import { AppText } from '../../../components/display/AppText';
import { Stack } from '../../../components/layout/Stack';
import { Sheet } from '../../../components/overlays/Sheet';
import { Bone } from '../../../components/states/Skeleton';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useQuoteFormat } from '../../../hooks/auctions/useQuoteFormat';
import { useFormat } from '../../../i18n/useFormat';
import type { Goods } from '../../../i18n/useLotFormat';

interface OwnAttemptsProps {
  auctionId: string;
  goods: Goods;
}

function AttemptRow({
  attempt: { priceTHB, qtyT, code, createdAt },
  goods,
}: {
  attempt: BidAttempt;
  goods: Goods;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useQuoteFormat(goods);
  return (
    <Stack gap="none" accessible>
      <AppText variant="strong">
        {priceTHB === null
          ? t('bidding.outcome.attempts.autoBid', { tonnes: lot.tonnes(qtyT) })
          : lot.terms({ priceTHB, qtyT })}
      </AppText>
      <AppText variant="caption" color={code === null ? 'muted' : 'danger'}>
        {format.join(
          `${format.time(createdAt, 'day')} ${format.time(createdAt, 'timeWithSeconds')}`,
          code === null
            ? t('bidding.outcome.attempts.accepted')
            : formatRefusalCode(code),
        )}
      </AppText>
    </Stack>
  );
}

function AttemptList({ auctionId, goods }: OwnAttemptsProps): ReactElement {
  const { t } = useTranslation();
  // No event announces a refused attempt, so each opening asks again.
  const query = useApiQuery(
    bidRoutes.ownAttempts,
    { params: { id: auctionId } },
    { staleTime: 0 },
  );
  return (
    <QueryView query={query} skeleton={<Bone height={96} />}>
      {({ items }) =>
        items.length === 0 ? (
          <AppText color="muted">{t('bidding.outcome.attempts.none')}</AppText>
        ) : (
          items.map(attempt => (
            <AttemptRow key={attempt.id} attempt={attempt} goods={goods} />
          ))
        )
      }
    </QueryView>
  );
}

/** The buyer's latest attempts as the server recorded them. They are fetched only when asked for. */
export const OwnAttempts = memo(function OwnAttempts(
  props: OwnAttemptsProps,
): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        label={t('bidding.outcome.attempts.show')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('bidding.outcome.attempts.title')}
          onClose={() => setOpen(false)}
        >
          <AttemptList {...props} />
        </Sheet>
      )}
    </>
  );
});
