import type {
  Schedule,
  ScheduleState,
} from '@kwian/core/contract/offers/schedules';
import { formatRunPattern } from '@kwian/core/format/runPattern';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/display/AppText';
import { Badge } from '../../../../components/display/Badge';
import { CommodityIcon } from '../../../../components/display/CommodityIcon';
import { Row, Stack } from '../../../../components/layout/Stack';
import { useFormat } from '../../../../i18n/useFormat';
import type { Tone } from '../../../../theme/colors';
import { useSuspension } from '../../lots/hooks/useSuspension';

const TONES: Record<ScheduleState | 'suspended', Tone> = {
  suspended: 'danger',
  active: 'success',
  paused: 'warning',
  ended: 'neutral',
};

export function ScheduleHeading({
  schedule,
}: {
  schedule: Schedule;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { symbol } = schedule;
  const isSuspended = useSuspension() !== null && schedule.state === 'active';
  const state = isSuspended ? 'suspended' : schedule.state;
  return (
    <Row gap="md" align="flex-start">
      <CommodityIcon commodity={symbol.commodity} />
      <Stack gap="xs" fill>
        <Stack gap="none">
          <AppText variant="title">
            {formatRunPattern(schedule, format.language)}
          </AppText>
          <AppText variant="label">{format.localized(symbol.name)}</AppText>
        </Stack>
        <Badge tone={TONES[state]} label={t(`coop.schedule.state.${state}`)} />
      </Stack>
    </Row>
  );
}
