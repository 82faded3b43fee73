import { buyerRoutes, reasonInput } from '@kwian/core/contract/admin/buyers';
import { READY_REASONS } from '@kwian/core/rules/members/decisionReasons';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonDialog } from '../../../../components/form/ReasonDialog';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useFormat } from '../../../../i18n/useFormat';
import { getTradingName } from '../flags';
import { useTradingRecord } from '../useTradingRecord';
import type { DecisionSheetProps } from './sheetProps';
import { StandingBids } from './StandingBids';

export function SuspensionSheet({
  decision,
  buyer,
  onClose,
}: DecisionSheetProps & { decision: 'suspend' | 'reinstate' }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { userId } = buyer;
  const { data: record } = useTradingRecord(userId);
  const { mutateAsync } = useApiMutation(buyerRoutes[decision]);
  return (
    <ReasonDialog
      title={t(`admin.${decision}.title`)}
      message={t(`admin.${decision}.message`, {
        name: getTradingName(buyer),
        status: t(`profile.status.${buyer.review}`),
      })}
      confirmLabel={t(`admin.${decision}.action`)}
      destructive={decision === 'suspend'}
      schema={reasonInput.shape.reason}
      suggestions={READY_REASONS[decision].map(reason => reason[language])}
      onSubmit={reason => mutateAsync({ params: { userId }, body: { reason } })}
      onClose={onClose}
    >
      {record && (
        <StandingBids record={record} message={t('admin.suspend.bidsGo')} />
      )}
    </ReasonDialog>
  );
}
