import { formatShortLotName } from '@kwian/core/format/lotName';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceRow } from '../../../../components/auction/PriceRow';
import { AppText } from '../../../../components/display/AppText';
import { DetailRow } from '../../../../components/display/DetailRow';
import { Card } from '../../../../components/layout/Card';
import { Stack } from '../../../../components/layout/Stack';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';
import { repeats } from '../answers';
import { useTimingWords } from '../hooks/useTimingWords';
import type { Offer } from '../readOffer';

/** What is sold, when, and from what price. */
export function OfferGist({
  offer: { symbol, terms, timing },
  lotNumber,
}: {
  offer: Offer;
  lotNumber?: number;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const units = useLotFormat(symbol);
  const timingWords = useTimingWords(timing);
  return (
    <Card variant="filled">
      <Stack gap="none">
        <AppText variant="title">
          {lotNumber
            ? formatShortLotName(
                { lotNumber, goodsName: symbol.name },
                format.language,
              )
            : format.localized(symbol.name)}
        </AppText>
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
