import { buyerRoutes, reasonInput } from '@kwian/core/contract/admin/buyers';
import { READY_REASONS } from '@kwian/core/rules/members/decisionReasons';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../../../components/controls/Checkbox';
import { ReasonDialog } from '../../../../components/form/ReasonDialog';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useFormat } from '../../../../i18n/useFormat';
import { getTradingName, hasBeenApproved } from '../flags';
import { useTradingRecord } from '../useTradingRecord';
import type { DecisionSheetProps } from './sheetProps';
import { StandingBids } from './StandingBids';

export function RejectionSheet({
  buyer,
  revision,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { userId } = buyer;
  const { data: record } = useTradingRecord(userId);
  const reject = useApiMutation(buyerRoutes.reject);
  const [suspend, setSuspend] = useState(false);
  const subject = buyer.approvedDetails ? 'rejectChange' : 'reject';
  const canSuspend = hasBeenApproved(buyer) && buyer.status !== 'suspended';
  return (
    <ReasonDialog
      title={t(`admin.${subject}.title`)}
      message={t(`admin.${subject}.message`, { name: getTradingName(buyer) })}
      confirmLabel={t(
        suspend ? 'admin.reject.andSuspend' : 'admin.reject.action',
      )}
      destructive
      schema={reasonInput.shape.reason}
      suggestions={READY_REASONS.reject.map(reason => reason[language])}
      onSubmit={reason =>
        reject.mutateAsync({
          params: { userId },
          body: { reason, revision, suspend },
        })
      }
      onClose={onClose}
    >
      {record && (
        <StandingBids record={record} message={t('admin.reject.bidsStand')} />
      )}
      {canSuspend && (
        <Checkbox
          label={t('admin.reject.suspendToo')}
          checked={suspend}
          onChange={setSuspend}
        />
      )}
    </ReasonDialog>
  );
}
