import {
  disputeRoutes,
  type DisputeCase,
} from '@kwian/core/contract/orders/disputes';
import { formatDecision } from '@kwian/core/format/orderStates';
import { satangToBaht } from '@kwian/core/rules/common/money';
import { getOtherSide } from '@kwian/core/rules/orders/orderStates';
import { previewFinalSatang } from '@kwian/core/rules/orders/orderValue';
import { getSellerWeighedT } from '@kwian/core/rules/orders/weighing';
import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { QueryView } from '../../../components/data/QueryView';
import { Callout } from '../../../components/display/Callout';
import { DiscardGuard } from '../../../components/form/DiscardGuard';
import {
  FormCheckbox,
  FormChoiceField,
  FormDateTimeField,
  FormTextField,
} from '../../../components/form/fields';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import {
  Screen,
  ScreenBody,
  ScreenFooter,
} from '../../../components/layout/Screen';
import { Outcome } from '../../../components/states/Outcome';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useLanguage } from '../../../i18n/i18n';
import { useFormat } from '../../../i18n/useFormat';
import { decisionForm, REMEDY_CHOICES } from './decisionForm';
import { NewAnswer } from './NewAnswer';

interface DecisionFormProps {
  dispute: DisputeCase;
  wasAnswerRead: boolean;
}

function DecisionForm({
  dispute,
  wasAnswerRead,
}: DecisionFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const online = useOnline();
  const { order } = dispute;
  const [answerRead, setAnswerRead] = useState(wasAnswerRead);
  const decide = useApiMutation(disputeRoutes.resolve);
  const { control, submit } = useSchemaForm(decisionForm, {
    note: '',
    // Ending an undelivered order must be a choice, not a default.
    remedy: {
      kind: order.deliveredAt ? 'none' : undefined,
      amountTHB: '',
      deliverBy: '',
    },
  });
  const [outcome, remedyKind, discardReadings] = useWatch({
    control,
    name: ['outcome', 'remedy.kind', 'discardReadings'],
  });
  const canDiscardReadings =
    outcome === 'seller' && order.loads.some(({ reading }) => reading);
  const weighedT =
    canDiscardReadings && discardReadings
      ? getSellerWeighedT(order)
      : order.weighedT;
  const send = submit(async decision => {
    await decide.mutateAsync({
      params: { id: dispute.id },
      body: { ...decision, answerRead },
    });
    navigation.goBack();
  });

  function formatValue(kind: typeof remedyKind): string {
    const decision = kind === 'none' ? { outcome, remedy: null } : null;
    return format.baht(
      satangToBaht(previewFinalSatang({ ...order, weighedT }, decision)),
    );
  }

  return (
    <>
      <ScreenBody>
        {dispute.answeredAt === null && (
          <Callout
            tone="warning"
            message={t(
              `orders.dispute.unansweredBy.${getOtherSide(dispute.raisedBy)}`,
            )}
          />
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
              hint: order.buyer?.companyName,
            },
            {
              value: 'seller',
              label: t('orders.handover.cooperative'),
              hint: order.cooperative.name,
            },
          ]}
        />
        {canDiscardReadings && (
          <FormCheckbox
            control={control}
            name="discardReadings"
            label={t('orders.desk.discardReadings')}
          />
        )}
        <FormChoiceField
          control={control}
          name="remedy.kind"
          layout="cards"
          label={t('orders.desk.remedy.label')}
          options={REMEDY_CHOICES.filter(
            kind => kind !== 'extend' || !order.receivedAt,
          ).map(kind => ({
            value: kind,
            label: t(`orders.desk.remedy.${kind}.label`),
            hint: t(`orders.desk.remedy.${kind}.hint`, {
              value: formatValue(kind),
            }),
          }))}
        />
        {remedyKind === 'reduce' && (
          <FormTextField
            control={control}
            name="remedy.amountTHB"
            inputMode="decimal"
            unit="฿"
            label={t('orders.desk.remedy.amount')}
          />
        )}
        {remedyKind === 'extend' && (
          <FormDateTimeField
            control={control}
            name="remedy.deliverBy"
            mode="date"
            label={t('orders.desk.remedy.day')}
          />
        )}
        {remedyKind === 'extend' && order.loads.length > 0 && (
          <FormCheckbox
            control={control}
            name="discardLoads"
            label={t('orders.desk.discardLoads')}
          />
        )}
        <FormTextField
          control={control}
          name="note"
          multiline
          optional
          label={t('orders.desk.note')}
          hint={t('orders.desk.final')}
        />
      </ScreenBody>
      <ScreenFooter>
        {dispute.answeredAt !== null && !answerRead ? (
          <NewAnswer dispute={dispute} onRead={() => setAnswerRead(true)} />
        ) : (
          <SubmitButton
            control={control}
            label={t('orders.desk.send')}
            disabled={!online}
            onPress={send}
          />
        )}
      </ScreenFooter>
      <DiscardGuard control={control} />
    </>
  );
}

export function DecideDisputeScreen({
  route,
}: StaticScreenProps<{
  disputeId: string;
  isAnswerRead: boolean;
}>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { disputeId, isAnswerRead } = route.params;
  const query = useApiQuery(disputeRoutes.get, { params: { id: disputeId } });
  return (
    <Screen
      scroll={false}
      title={t('orders.dispute.decision')}
      subtitle={query.data?.order.reference}
    >
      <QueryView query={query}>
        {dispute =>
          dispute.outcome === 'open' ? (
            <DecisionForm dispute={dispute} wasAnswerRead={isAnswerRead} />
          ) : (
            // By a colleague, or by a send whose answer was lost.
            <ScreenBody>
              <Outcome
                icon={Scale}
                title={formatDecision(
                  { outcome: dispute.outcome, remedy: dispute.remedy },
                  language,
                )}
                message={t('admin.disputeDecided')}
              >
                <Button
                  label={t('common.done')}
                  onPress={() => navigation.goBack()}
                />
              </Outcome>
            </ScreenBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
