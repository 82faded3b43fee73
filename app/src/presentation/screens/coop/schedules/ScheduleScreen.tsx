import {
  scheduleRoutes,
  type ScheduleDetail,
} from '@kwian/core/contract/offers/schedules';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/data/QueryView';
import { Callout } from '../../../components/display/Callout';
import { Screen, ScreenBody } from '../../../components/layout/Screen';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { CommitmentRow } from '../lots/components/CommitmentRow';
import { SuspensionNotice } from '../lots/components/SuspensionNotice';
import { useSuspension } from '../lots/hooks/useSuspension';
import { RunList } from './components/RunList';
import { ScheduleActions, StopButton } from './components/ScheduleActions';
import { ScheduleTerms } from './components/ScheduleTerms';

function ScheduleView({
  schedule,
}: {
  schedule: ScheduleDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { state, symbol } = schedule;
  const suspension = useSuspension();
  const isInUse = state !== 'ended';
  return (
    <>
      <ScreenBody>
        {isInUse && suspension && (
          <SuspensionNotice reason={suspension.reason} />
        )}
        {state === 'paused' && (
          <Callout tone="warning" message={t('coop.schedule.pausedNote')} />
        )}
        {state === 'ended' && (
          <Callout tone="neutral" message={t('coop.schedule.endedNote')} />
        )}
        {isInUse && schedule.symbolWasRevised && (
          <Callout
            message={t('coop.schedule.symbolRevised', { code: symbol.code })}
          />
        )}
        <ScheduleTerms schedule={schedule} />
        <RunList schedule={schedule} />
        <CommitmentRow commitment={schedule.commitment} />
        {isInUse && <StopButton schedule={schedule} how="end" />}
      </ScreenBody>
      {isInUse && <ScheduleActions schedule={schedule} />}
    </>
  );
}

export function ScheduleScreen({
  route,
}: StaticScreenProps<{ scheduleId: string }>): ReactElement {
  const { t } = useTranslation();
  const query = useApiQuery(scheduleRoutes.get, {
    params: { id: route.params.scheduleId },
  });
  return (
    <Screen
      title={t('coop.schedule.title')}
      subtitle={query.data?.symbol.code}
      scroll={false}
    >
      <QueryView query={query}>
        {schedule => <ScheduleView schedule={schedule} />}
      </QueryView>
    </Screen>
  );
}
