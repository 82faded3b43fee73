import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceRow } from '../../../../components/auction/PriceRow';
import { useLotFormat } from '../../../../i18n/useLotFormat';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { DetailRow } from '../../../../components/common/DetailRow';
import { Stack } from '../../../../components/common/Stack';
import { useFormat } from '../../../../i18n/useFormat';
import { repeats } from '../answers';
import { useTimingWords } from '../hooks/useTimingWords';
import type { Offer } from '../readOffer';

/** What is sold, when, and from what price. */
export function OfferGist({
  offer: { symbol, terms, timing },
}: {
  offer: Offer;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const units = useLotFormat(symbol);
  const timingWords = useTimingWords(timing);
  return (
    <Card variant="filled">
      <Stack gap="none">
        <AppText variant="title">{format.localized(symbol.name)}</AppText>
        <AppText color="muted">{timingWords}</AppText>
      </Stack>
      <DetailRow
        label={t(
          repeats(timing.when) ? 'coop.schedule.eachRun' : 'offer.lot.volume',
        )}
        value={units.tonnes(terms.volumeT)}
      />
      <PriceRow
        label={t('offer.price.minimum')}
        symbol={symbol}
        priceTHB={terms.minPriceTHB}
      />
    </Card>
  );
}
