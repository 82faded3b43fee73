import {
  holidayRoutes,
  type Holiday,
} from '@kwian/core/contract/offers/holidays';
import { bangkokDayStartMs } from '@kwian/core/format/time';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { ListRow } from '../../../components/controls/ListRow';
import { PagedList } from '../../../components/data/PagedList';
import { ConfirmButton } from '../../../components/form/ConfirmButton';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useFormat } from '../../../i18n/useFormat';
import { AddHolidaySheet } from './components/AddHolidaySheet';

function HolidayRow({ day, name }: Holiday): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = useApiMutation(holidayRoutes.remove);
  const startMs = bangkokDayStartMs(day);
  const date = format.time(startMs, 'date');
  return (
    <ListRow
      title={name}
      subtitle={`${format.time(startMs, 'weekday')} ${date}`}
      trailing={
        <ConfirmButton
          small
          label={t('common.remove')}
          subject={name}
          question={t('adminMarket.holidays.removeTitle')}
          message={t('adminMarket.holidays.removeMessage', { date })}
          onConfirm={() => remove.mutateAsync({ params: { day } })}
        />
      }
    />
  );
}

export function AdminHolidaysScreen(): ReactElement {
  const { t } = useTranslation();
  const [isAdding, setAdding] = useState(false);
  const list = useApiList(holidayRoutes.list, {});
  return (
    <Screen
      title={t('adminMarket.holidays.title')}
      scroll={false}
      footer={
        <Button
          icon={Plus}
          label={t('adminMarket.holidays.add')}
          onPress={() => setAdding(true)}
        />
      }
    >
      <PagedList
        list={list}
        layout="rows"
        keyOf={holiday => holiday.day}
        renderItem={holiday => <HolidayRow {...holiday} />}
        empty={
          <EmptyState
            icon={CalendarOff}
            message={t('adminMarket.holidays.empty')}
          />
        }
      />
      <AddHolidaySheet isOpen={isAdding} onClose={() => setAdding(false)} />
    </Screen>
  );
}
