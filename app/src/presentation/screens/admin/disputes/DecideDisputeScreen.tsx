import {
  decisionInput,
  disputeRoutes,
} from '@kwian/core/contract/orders/disputes';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Callout } from '../../../components/display/Callout';
import { DiscardGuard } from '../../../components/form/DiscardGuard';
import {
  FormChoiceField,
  FormTextField,
} from '../../../components/form/fields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Screen } from '../../../components/layout/Screen';
import { Outcome } from '../../../components/states/Outcome';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useOnline } from '../../../hooks/connection/useOnline';

export function DecideDisputeScreen({
  route,
}: StaticScreenProps<{ disputeId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const params = { id: route.params.disputeId };
  const { data: dispute } = useApiQuery(disputeRoutes.get, { params });
  const decide = useApiMutation(disputeRoutes.resolve);
  const { control, submit } = useSchemaForm(decisionInput, { note: '' });
  const send = submit(async body => {
    await decide.mutateAsync({ params, body });
    navigation.goBack();
  });
  // By a colleague, or by a send whose answer was lost.
  if (dispute && dispute.outcome !== 'open')
    return (
      <Screen>
        <Outcome
          icon={Scale}
          title={t(`orders.dispute.decided.${dispute.outcome}`)}
          message={t('admin.disputeDecided')}
        >
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        </Outcome>
      </Screen>
    );

  return (
    <Screen
      title={t('orders.dispute.decision')}
      subtitle={dispute?.order.reference}
      footer={
        <SubmitButton
          control={control}
          label={t('orders.desk.send')}
          disabled={!online}

          onPress={send}
        />
      }
    >
      {dispute?.answeredAt === null && (
        <Callout tone="warning" message={t('orders.dispute.unanswered')} />
      )}
      <FormChoiceField
        control={control}
        name="outcome"
        layout="cards"
        label={t('orders.desk.inFavourOf')}
        options={[
          {
            value: 'buyer',
            label: t('orders.handover.buyer'),
            hint: dispute?.order.buyer?.companyName,
          },
          {
            value: 'seller',
            label: t('orders.handover.cooperative'),
            hint: dispute?.order.cooperative.name,
          },
        ]}
      />
      <FormTextField
        control={control}
        name="note"
        multiline
        optional
        label={t('orders.desk.note')}
        hint={t('orders.desk.final')}
      />
      <DiscardGuard control={control} />
    </Screen>
  );
}
