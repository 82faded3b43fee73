import type { Holiday } from '@kwian/core/contract/offers/holidays';
import type { ScheduleDetail } from '@kwian/core/contract/offers/schedules';
import { bangkokDay } from '@kwian/core/format/time';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/controls/ListRow';
import { Section } from '../../../../components/layout/Section';
import { useFormat } from '../../../../i18n/useFormat';
import { RunRow } from './RunRow';

function HolidayRow({ day, name }: Holiday): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      flush
      icon={CalendarX}
      tone="neutral"
      title={format.time(day, 'day')}
      subtitle={t('coop.schedule.holiday', { name })}
    />
  );
}

/** A schedule's coming days: each has its run, or the holiday that replaces it. */
export function RunList({
  schedule: { runs, holidays },
}: {
  schedule: ScheduleDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const rows = [
    ...holidays.map(holiday => ({
      day: holiday.day,
      element: <HolidayRow key={holiday.day} {...holiday} />,
    })),
    ...runs
      .map(run => ({
        day: bangkokDay(run.startsAt),
        element: <RunRow key={run.id} run={run} />,
      }))
      .filter(({ day }) => !holidays.some(holiday => holiday.day === day)),
  ].sort((a, b) => a.day.localeCompare(b.day));
  if (rows.length === 0) return null;
  return (
    <Section
      gap="none"
      title={t('coop.schedule.runs')}
      hint={t('coop.schedule.runsHint')}
    >
      {rows.map(({ element }) => element)}
    </Section>
  );
}
