import {
  buyerRoutes,
  reasonInput,
  type BuyerFile,
} from '@kwian/core/contract/admin/buyers';
import { COMMODITIES } from '@kwian/core/contract/common/fields';
import { READY_REASONS } from '@kwian/core/rules/members/decisionReasons';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { commodityOptions } from '../../../../components/buyer/commodityNames';
import { Callout } from '../../../../components/display/Callout';
import { ReasonDialog } from '../../../../components/form/ReasonDialog';
import { MultiChoiceField } from '../../../../components/inputs/ChoiceField';
import { ConfirmSheet } from '../../../../components/overlays/ConfirmSheet';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { useFormat } from '../../../../i18n/useFormat';
import { duplicateFlag } from '../flags';

type ReasonedDecision = 'reject' | 'suspend' | 'reinstate';
export type Decision = 'approve' | ReasonedDecision;

interface DialogProps {
  buyer: BuyerFile;
  /** The revision that the admin has read, which the buyer may since have replaced. */
  revision: number;
  onClose: () => void;
}

function ApprovalSheet({
  buyer,
  revision,
  onClose,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const approve = useApiMutation(buyerRoutes.approve, {
    onSuccess: onClose,
  });
  const flag = duplicateFlag(buyer);
  // An earlier narrowing stays unless the admin widens it.
  const [commodities, setCommodities] = useState(
    buyer.approvedCommodities.length > 0
      ? buyer.approvedCommodities
      : [...COMMODITIES],
  );
  return (
    <ConfirmSheet
      title={t('admin.approve.title')}
      message={t(
        buyer.status === 'suspended'
          ? 'admin.approve.whileSuspended'
          : 'admin.approve.message',
        { name: buyer.companyName },
      )}
      confirmLabel={t('admin.approve.action')}
      disabled={!online}
      busy={approve.isPending}
      error={approve.error}
      onConfirm={() =>
        approve.mutate({
          params: { userId: buyer.userId },
          body: { revision, commodities },
        })
      }
      onClose={onClose}
    >
      {flag && <Callout icon={Flag} tone={flag.tone} message={t(flag.label)} />}
      <MultiChoiceField
        label={t('profile.standing.mayBidOn')}
        options={commodityOptions(t)}
        values={commodities}
        onChange={setCommodities}
      />
    </ConfirmSheet>
  );
}

function ReasonSheet({
  decision,
  buyer,
  revision,
  onClose,
}: DialogProps & { decision: ReasonedDecision }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { mutateAsync } = useApiMutation(buyerRoutes[decision], {});
  return (
    <ReasonDialog
      title={t(`admin.${decision}.title`)}
      message={t(`admin.${decision}.message`, {
        name: buyer.companyName,
        status: t(`profile.status.${buyer.review}`),
      })}
      confirmLabel={t(`admin.${decision}.action`)}
      destructive={decision !== 'reinstate'}
      schema={reasonInput.shape.reason}
      suggestions={READY_REASONS[decision].map(reason => reason[language])}
      onSubmit={reason =>
        mutateAsync({
          params: { userId: buyer.userId },
          body: { reason, revision },
        })
      }
      onClose={onClose}
    />
  );
}

export function DecisionDialog({
  decision,
  ...dialog
}: DialogProps & { decision: Decision }): ReactElement {
  return decision === 'approve' ? (
    <ApprovalSheet {...dialog} />
  ) : (
    <ReasonSheet decision={decision} {...dialog} />
  );
}
