import { price } from '@kwian/core/contract/common/amounts';
import { isTickDoubtful } from '@kwian/core/rules/offers/tick';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Checkbox } from '../../../../components/controls/Checkbox';
import { Callout } from '../../../../components/display/Callout';
import type { SchemaForm } from '../../../../components/form/useSchemaForm';
import { Stack } from '../../../../components/layout/Stack';
import { useFormat } from '../../../../i18n/useFormat';
import type { PriceAnswers, PriceTerms } from '../answers';

/** Questions a tick that is so large that a second bid is unlikely. */
export function TickDoubtNotice({
  form: { control, setValue },
}: {
  form: SchemaForm<PriceAnswers, PriceTerms>;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const answers = useWatch({ control });
  const minPriceTHB = price.safeParse(answers.minPriceTHB).data;
  const tickTHB = price.safeParse(answers.tickTHB).data;
  if (!minPriceTHB || !tickTHB || !isTickDoubtful(tickTHB, minPriceTHB))
    return null;
  return (
    <Stack gap="sm">
      <Callout
        tone="warning"
        message={t('offer.price.doubt.tick', {
          first: format.baht(minPriceTHB),
          second: format.baht(minPriceTHB + tickTHB),
        })}
      />
      <Checkbox
        label={t('offer.price.doubt.confirmTick', {
          tick: format.baht(tickTHB),
        })}
        checked={answers.confirmedTickTHB === tickTHB}
        onChange={isMeant =>
          setValue('confirmedTickTHB', isMeant ? tickTHB : null)
        }
      />
    </Stack>
  );
}
