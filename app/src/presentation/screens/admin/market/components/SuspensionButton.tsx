import {
  cooperativeRoutes,
  type Cooperative,
} from '@kwian/core/contract/members/cooperatives';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { ConfirmButton } from '../../../../components/form/ConfirmButton';
import { ReasonDialog } from '../../../../components/form/ReasonDialog';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useOnline } from '../../../../hooks/connection/useOnline';

/** Suspends a cooperative, or reinstates a suspended one. */
export function SuspensionButton({
  cooperative: { id, name, suspension },
}: {
  cooperative: Cooperative;
}): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const suspend = useApiMutation(cooperativeRoutes.suspend);
  const reinstate = useApiMutation(cooperativeRoutes.reinstate);
  const [isAsking, setAsking] = useState(false);
  const params = { id };

  return (
    <>
      {suspension ? (
        <ConfirmButton
          variant="primary"
          label={t('adminMarket.suspension.reinstate')}
          question={t('adminMarket.suspension.reinstateTitle', { name })}
          message={t('adminMarket.suspension.reinstateMessage')}
          onConfirm={() => reinstate.mutateAsync({ params })}
        />
      ) : (
        <Button
          variant="danger"
          label={t('adminMarket.suspension.suspend')}
          disabled={!online}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && (
        <ReasonDialog
          destructive
          title={t('adminMarket.suspension.suspendTitle', { name })}
          message={t('adminMarket.suspension.suspendMessage')}
          schema={cooperativeRoutes.suspend.body.shape.reason}
          confirmLabel={t('adminMarket.suspension.suspend')}
          onSubmit={reason => suspend.mutateAsync({ params, body: { reason } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
