import {
  cooperativeRoutes,
  type CooperativeFile,
} from '@kwian/core/contract/cooperatives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { ListRow } from '../../../../components/common/ListRow';
import { Section } from '../../../../components/common/Section';
import { ConfirmButton } from '../../../../components/form/ConfirmButton';
import { useApiMutation } from '../../../../hooks/useApiMutation';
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
