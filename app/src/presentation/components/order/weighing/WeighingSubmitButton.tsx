import type { Load } from '@kwian/core/contract/orders/loads';
import { orderRoutes } from '@kwian/core/contract/orders/orders';
import { findDuplicateLoad } from '@kwian/core/rules/orders/weighing';
import { useState, type ReactElement } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWasDraftSent } from '../../../hooks/api/useSendCommand';
import type { ButtonProps } from '../../controls/Button';
import { Checkbox } from '../../controls/Checkbox';
import { SubmitButton } from '../../form/SubmitButton';
import { toLoadInput, type WeighingForm } from './useWeighingForm';

/** The recorded load that this new one may repeat, as when a colleague has entered the same truck. */
function useDuplicateLoad(form: WeighingForm): Load | undefined {
  const { control, options } = form;
  const input = form.schema.safeParse(useWatch({ control })).data;
  const { isSubmitting } = useFormState({ control });
  // A draft that was sent keeps its idempotency key, so sending it again adds nothing.
  const wasSentAsLoad = useWasDraftSent(options.draftKey, orderRoutes.addLoad);
  const wasSentAsDelivery = useWasDraftSent(
    options.draftKey,
    orderRoutes.deliver,
  );
  const wasSent =
    wasSentAsLoad || wasSentAsDelivery || isSubmitting || form.isClosed;
  if (!input || options.loadId || wasSent) return undefined;
  return findDuplicateLoad(form.currentLoads, toLoadInput(input));
}

/** Holds back a load that looks like a recorded one, until the user says that it is another. */
export function WeighingSubmitButton({
  form,
  ...button
}: ButtonProps & { form: WeighingForm }): ReactElement {
  const { t } = useTranslation();
  const duplicate = useDuplicateLoad(form);
  const [isAnotherLoad, setAnotherLoad] = useState(false);
  return (
    <>
      {duplicate && (
        <Checkbox
          label={t('orders.delivery.load.isAnother')}
          hint={t('orders.delivery.load.sameWeight', {
            number: duplicate.number,
          })}
          checked={isAnotherLoad}
          onChange={setAnotherLoad}
        />
      )}
      <SubmitButton
        {...button}
        control={form.control}
        disabled={
          (duplicate !== undefined && !isAnotherLoad) || button.disabled
        }
      />
    </>
  );
}
