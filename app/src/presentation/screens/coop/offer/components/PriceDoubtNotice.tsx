import { price } from '@kwian/core/contract/common/amounts';
import type { ListedSymbol } from '@kwian/core/contract/symbols/symbols';
import { formatNumber } from '@kwian/core/format/numbers';
import { priceDoubt } from '@kwian/core/rules/auctions/priceDoubt';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { Checkbox } from '../../../../components/controls/Checkbox';
import { Callout } from '../../../../components/display/Callout';
import type { SchemaForm } from '../../../../components/form/useSchemaForm';
import { Stack } from '../../../../components/layout/Stack';
import { useLotFormat } from '../../../../i18n/useLotFormat';
import type { PriceAnswers, PriceTerms } from '../answers';

interface PriceDoubtNoticeProps {
  form: SchemaForm<PriceAnswers, PriceTerms>;
  symbol: ListedSymbol;
}

/** Questions a minimum that looks like a slip, with the likely price one tap away. */
export function PriceDoubtNotice({
  form: { control, setValue },
  symbol,
}: PriceDoubtNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const units = useLotFormat(symbol);
  const [typed, confirmedTHB] = useWatch({
    control,
    name: ['minPriceTHB', 'confirmedTHB'],
  });
  const doubt = priceDoubt(typed, symbol.lastPriceTHB);
  const typedTHB = price.safeParse(typed).data;
  if (!doubt) return null;
  return (
    <Stack gap="sm">
      {doubt.kind === 'per_kg' ? (
        <>
          <Callout tone="warning" message={t('offer.price.doubt.per_kg')} />
          <Button
            variant="secondary"
            small
            label={t('offer.price.doubt.use', {
              price: units.price(doubt.perTonneTHB),
            })}
            onPress={() =>
              setValue('minPriceTHB', formatNumber(doubt.perTonneTHB))
            }
          />
        </>
      ) : (
        <Callout
          tone="warning"
          message={t(`offer.price.doubt.${doubt.kind}`, {
            price: units.price(doubt.lastPriceTHB),
          })}
        />
      )}
      {typedTHB !== undefined && (
        <Checkbox
          label={t('offer.price.doubt.confirm', {
            price: units.price(typedTHB),
          })}
          checked={confirmedTHB === typedTHB}
          onChange={isMeant =>
            setValue('confirmedTHB', isMeant ? typedTHB : null)
          }
        />
      )}
    </Stack>
  );
}
