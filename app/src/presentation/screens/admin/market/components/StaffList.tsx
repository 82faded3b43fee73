import {
  cooperativeRoutes,
  type CooperativeFile,
} from '@kwian/core/contract/members/cooperatives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/controls/ListRow';
import { AppText } from '../../../../components/display/AppText';
import { ConfirmButton } from '../../../../components/form/ConfirmButton';
import { Section } from '../../../../components/layout/Section';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useFormat } from '../../../../i18n/useFormat';

export function StaffList({
  cooperative: { id, staff },
}: {
  cooperative: CooperativeFile;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = useApiMutation(cooperativeRoutes.removeStaff);
  return (
    <Section title={t('adminMarket.staff.title')} gap="none">
      {staff.length === 0 && (
        <AppText color="muted">{t('adminMarket.staff.none')}</AppText>
      )}
      {staff.map(({ userId, email, joinedAt }) => (
        <ListRow
          key={userId}
          flush
          title={email}
          subtitle={t('adminMarket.staff.joined', {
            date: format.time(joinedAt, 'date'),
          })}
          trailing={
            <ConfirmButton
              small
              label={t('common.remove')}
              subject={email}
              question={t('adminMarket.staff.removeTitle')}
              message={t('adminMarket.staff.removeMessage', { email })}
              onConfirm={() => remove.mutateAsync({ params: { id, userId } })}
            />
          }
        />
      ))}
    </Section>
  );
}
