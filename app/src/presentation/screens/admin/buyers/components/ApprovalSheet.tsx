import { approvalInput, buyerRoutes } from '@kwian/core/contract/admin/buyers';
import { COMMODITIES } from '@kwian/core/contract/common/fields';
import { listUndatedCommodities } from '@kwian/core/rules/members/licences';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  commodityNames,
  commodityOptions,
} from '../../../../components/buyer/commodityNames';
import { LicenceNotices } from '../../../../components/buyer/LicenceNotices';
import { Callout } from '../../../../components/display/Callout';
import { FormMultiChoiceField } from '../../../../components/form/fields';
import { FormError } from '../../../../components/form/FormError';
import { useSchemaForm } from '../../../../components/form/useSchemaForm';
import { ConfirmSheet } from '../../../../components/overlays/ConfirmSheet';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { duplicateFlag, getTradingName, hasBeenApproved } from '../flags';
import { LimitField, toTypedLimit, typedLimit } from './LimitField';
import type { DecisionSheetProps } from './sheetProps';

const approvalForm = approvalInput
  .pick({ commodities: true })
  .extend({ limitTHB: typedLimit });

export function ApprovalSheet({
  buyer,
  revision,
  onClose,
}: DecisionSheetProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const approve = useApiMutation(buyerRoutes.approve, { onSuccess: onClose });
  const flag = duplicateFlag(buyer);
  const undated = listUndatedCommodities(buyer);
  const subject = buyer.approvedDetails ? 'approveChange' : 'approve';
  const [initialLimitTHB] = useState(buyer.limitTHB);
  const form = useSchemaForm(approvalForm, {
    // An earlier narrowing stays unless the admin widens it.
    commodities: hasBeenApproved(buyer)
      ? buyer.approvedCommodities
      : [...COMMODITIES],
    limitTHB: toTypedLimit(initialLimitTHB),
  });

  const submit = form.submit(({ commodities, limitTHB }) =>
    approve.mutateAsync({
      params: { userId: buyer.userId },
      body: {
        revision,
        commodities,
        // An untouched field must not undo a limit that a colleague has just set.
        limitTHB: limitTHB === initialLimitTHB ? undefined : limitTHB,
      },
    }),
  );

  return (
    <ConfirmSheet
      title={t(`admin.${subject}.title`)}
      message={t(
        buyer.status === 'suspended'
          ? 'admin.approve.whileSuspended'
          : `admin.${subject}.message`,
        { name: getTradingName(buyer) },
      )}
      confirmLabel={t('admin.approve.action')}
      disabled={!online}
      busy={approve.isPending}
      scrollsToEnd={form.formState.isSubmitted}
      onConfirm={submit}
      onClose={onClose}
    >
      {flag && <Callout icon={Flag} tone={flag.tone} message={t(flag.label)} />}
      <LicenceNotices
        holder={{ documents: buyer.documents, approvedDetails: null }}
      />
      {undated.length > 0 && (
        <Callout
          tone="warning"
          message={t('admin.approve.undated', {
            commodities: commodityNames(undated, t),
          })}
        />
      )}
      <FormMultiChoiceField
        control={form.control}
        name="commodities"
        label={t('profile.standing.mayBidOn')}
        options={commodityOptions(t)}
      />
      <LimitField control={form.control} name="limitTHB" />
      <FormError control={form.control} />
    </ConfirmSheet>
  );
}
