import {
  disputeInput,
  MAX_STATEMENT_LENGTH,
  MIN_STATEMENT_LENGTH,
} from '@kwian/core/contract/orders/dispute';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { formatNumber } from '@kwian/core/format/numbers';
import type { Side } from '@kwian/core/rules/orders/orderStates';
import { useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { OutcomeUnknown } from '../../../domain/commandErrors';
import { useApiQuery } from '../../hooks/api/useApiQuery';
import { useOnline } from '../../hooks/connection/useOnline';
import { useOrderCommand } from '../../hooks/orders/useOrderCommand';
import { Callout } from '../display/Callout';
import { DiscardGuard } from '../form/DiscardGuard';
import { DraftNotice } from '../form/DraftNotice';
import { FormTextField } from '../form/fields';
import { SubmitButton } from '../form/SubmitButton';
import { useFormDraft } from '../form/useFormDraft';
import { useSchemaForm } from '../form/useSchemaForm';
import { Screen } from '../layout/Screen';
import { FormPhotoField } from '../photo/PhotoField';

interface StatementFormProps {
  route: (typeof orderRoutes)[
    'dispute' | 'disputeAsSeller' | 'answerDispute' | 'answerAsBuyer'];
  orderId: string;
  draftKey: string;
  title: string;
  intro: string;
  textLabel: string;
  sendLabel: string;
  /** What the statement answers. */
  children?: ReactNode;
}

/** Keeps a side's own complaint apart from its answer to the other side's. */
export const getStatementDraftKey = (orderId: string, raisedBy: Side): string =>
  `${raisedBy === 'buyer' ? 'dispute' : 'sellerDispute'}:${orderId}`;

/** The screen on which either side states its case in a dispute. */
export function StatementForm({
  route,
  orderId,
  draftKey,
  title,
  intro,
  textLabel,
  sendLabel,
  children,
}: StatementFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const statement = useOrderCommand(route);
  const form = useSchemaForm(disputeInput, {
    reason: '',
    photoUrls: [],
  });
  const { control, submit } = form;
  const discardDraft = useFormDraft(draftKey, form);
  const closeForm = useCallback(() => {
    discardDraft();
    navigation.goBack();
  }, [discardDraft, navigation]);
  const send = submit(async body => {
    await statement.mutateAsync({ params: { id: orderId }, body });
    closeForm();
  });

  // The answer may be lost although the statement arrived. The order then shows its text.
  const order = useApiQuery(orderRoutes.get, { params: { id: orderId } }).data;
  const dispute = order?.dispute;
  const hasArrived =
    statement.error instanceof OutcomeUnknown &&
    [dispute?.reason, dispute?.answer].includes(
      statement.variables?.body.reason,
    );
  useEffect(() => {
    if (hasArrived) closeForm();
  }, [hasArrived, closeForm]);

  return (
    <Screen
      title={title}
      subtitle={order?.reference}
      footer={
        <SubmitButton
          control={control}
          label={sendLabel}
          disabled={!online}
          onPress={send}
        />
      }
    >
      {children}
      <Callout message={intro} />
      <DraftNotice draftKey={draftKey} onDiscard={() => form.reset()} />
      <FormTextField
        control={control}
        name="reason"
        multiline
        label={textLabel}
        hint={t('orders.dispute.length', {
          min: formatNumber(MIN_STATEMENT_LENGTH),
          max: formatNumber(MAX_STATEMENT_LENGTH),
        })}
      />
      <FormPhotoField
        control={control}
        name="photoUrls"
        optional
        label={t('orders.dispute.photos')}
      />
      {!hasArrived && (
        <DiscardGuard control={control} onDiscard={discardDraft} />
      )}
    </Screen>
  );
}
