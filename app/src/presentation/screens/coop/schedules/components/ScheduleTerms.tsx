import type { Schedule } from '@kwian/core/contract/offers/schedules';
import { symbolRoutes } from '@kwian/core/contract/symbols/symbols';
import { MINUTE_MS } from '@kwian/core/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PriceRow } from '../../../../components/auction/PriceRow';
import { DetailRow } from '../../../../components/display/DetailRow';
import { Card } from '../../../../components/layout/Card';
import { Divider } from '../../../../components/layout/Divider';
import { SaleTermsRows } from '../../../../components/saleTerms/SaleTermsRows';
import { useApiQuery } from '../../../../hooks/api/useApiQuery';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';
import { ScheduleHeading } from './ScheduleHeading';

export function ScheduleTerms({
  schedule,
}: {
  schedule: Schedule;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useLotFormat(schedule.symbol);
  const definition = useApiQuery(symbolRoutes.get, {
    params: { id: schedule.symbolId },
  }).data;
  return (
    <Card>
      <ScheduleHeading schedule={schedule} />
      <Divider />
      <DetailRow
        label={t('coop.schedule.eachRun')}
        value={lot.tonnes(schedule.volumeT)}
      />
      <PriceRow
        label={t('auctions.minimum')}
        symbol={schedule.symbol}
        priceTHB={schedule.minPriceTHB}
      />
      <DetailRow
        label={t('offer.timing.duration')}
        value={format.duration(schedule.durationMin * MINUTE_MS)}
      />
      <DetailRow
        label={t('coop.schedule.holidays')}
        value={t(
          schedule.skipsHolidays
            ? 'coop.schedule.skipsHolidays'
            : 'coop.schedule.runsOnHolidays',
        )}
      />
      {definition && <SaleTermsRows terms={schedule} definition={definition} />}
    </Card>
  );
}
