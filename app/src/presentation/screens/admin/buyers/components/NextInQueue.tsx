import { buyerRoutes, type BuyerFile } from '@kwian/core/contract/admin/buyers';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '../../../../components/buyer/BuyerStatusBadge';
import { Button } from '../../../../components/controls/Button';
import { Callout } from '../../../../components/display/Callout';
import { useApiList } from '../../../../hooks/api/useApiList';

/** How a waiting profile was decided, and the way on. */
export function NextInQueue({ decided }: { decided: BuyerFile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useApiList(buyerRoutes.list, { query: { status: 'pending' } });
  const next = queue.items.find(({ userId }) => userId !== decided.userId);
  return (
    <>
      {decided.status === 'verified' && decided.changeRejectReason ? (
        <Callout
          {...STATUS_LOOKS.rejected}
          message={t('auditLog.action.change_rejected')}
        />
      ) : (
        <Callout
          {...STATUS_LOOKS[decided.status]}
          message={t(`profile.status.${decided.status}`)}
        />
      )}
      {next ? (
        <Button
          label={t('admin.queue.next')}
          onPress={() =>
            navigation.dispatch(
              StackActions.replace('AdminBuyer', { userId: next.userId }),
            )
          }
        />
      ) : (
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      )}
    </>
  );
}
