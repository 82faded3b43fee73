import {
  rateInputSchema,
  rateRoutes,
  type Rate,
} from '@kwian/core/contract/admin/rate';
import { isRateCurrent } from '@kwian/core/rules/common/rate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/data/QueryView';
import { AppText } from '../../../components/display/AppText';
import { Badge } from '../../../components/display/Badge';
import { Callout } from '../../../components/display/Callout';
import { DetailRow } from '../../../components/display/DetailRow';
import { FormTextField } from '../../../components/form/fields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { Bone } from '../../../components/states/Skeleton';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useServerTime } from '../../../hooks/connection/useServerNow';
import { useFormat } from '../../../i18n/useFormat';

const RATE_DECIMALS = 4;

function CurrentRate({ rate }: { rate: Rate }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isShown = useServerTime(nowMs => isRateCurrent(rate, nowMs));
  return (
    <Card>
      <Badge
        tone={isShown ? 'success' : 'warning'}
        label={t(
          isShown ? 'adminRequests.rate.shown' : 'adminRequests.rate.tooOld',
        )}
      />
      <AppText variant="hero">
        {t('adminRequests.rate.perDollar', {
          rate: format.number(rate.thbPerUsd, RATE_DECIMALS),
        })}
      </AppText>
      <DetailRow
        label={t('adminRequests.rate.setAt')}
        value={format.time(rate.fetchedAt, 'dateTime')}
      />
    </Card>
  );
}

export function RateScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const current = useApiQuery(rateRoutes.get, {}, { notFoundAsNull: true });
  const setRate = useApiMutation(rateRoutes.set);
  const form = useSchemaForm(rateInputSchema, { thbPerUsd: '' });
  const save = form.submit(async body => {
    await setRate.mutateAsync({ body });
    form.reset();
  });
  return (
    <Screen
      title={t('adminRequests.rate.title')}
      footer={
        <SubmitButton
          control={form.control}
          label={t('adminRequests.rate.save')}
          disabled={!online}
          onPress={save}
        />
      }
    >
      <AppText color="muted">{t('adminRequests.rate.intro')}</AppText>
      <QueryView query={current} skeleton={<Bone height={140} />}>
        {rate =>
          rate ? (
            <CurrentRate rate={rate} />
          ) : (
            <Callout tone="warning" message={t('adminRequests.rate.none')} />
          )
        }
      </QueryView>
      <FormTextField
        control={form.control}
        name="thbPerUsd"
        label={t('adminRequests.rate.field')}
        unit="฿"
        inputMode="decimal"
        onSubmitEditing={save}
      />
    </Screen>
  );
}
