import type { Schedule } from '@kwian/core/contract/offers/schedules';
import { HOUR_MS } from '@kwian/core/limits';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/display/AppText';
import { Card } from '../../../../components/layout/Card';
import { Divider } from '../../../../components/layout/Divider';
import { Stack } from '../../../../components/layout/Stack';
import { useServerNow } from '../../../../hooks/connection/useServerNow';
import { useFormat } from '../../../../i18n/useFormat';
import { useLotFormat } from '../../../../i18n/useLotFormat';
import { ScheduleHeading } from './ScheduleHeading';

export function ScheduleCard({
  schedule,
}: {
  schedule: Schedule;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const lot = useLotFormat(schedule.symbol);
  const nowMs = useServerNow(HOUR_MS);
  return (
    <Card
      onPress={() =>
        navigation.navigate('Schedule', { scheduleId: schedule.id })
      }
    >
      <ScheduleHeading schedule={schedule} />
      <Divider />
      <Stack gap="none">
        <AppText variant="strong">
          {t('coop.lotFrom', {
            tonnes: lot.tonnes(schedule.volumeT),
            price: lot.price(schedule.minPriceTHB),
          })}
        </AppText>
        {schedule.nextRunAt !== null && (
          <AppText variant="caption" color="muted">
            {t('coop.schedule.nextRun', {
              when: format.dayTime(schedule.nextRunAt, nowMs),
            })}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}
