import type { ListedSymbol } from '@kwian/core/contract/symbols/symbols';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { Card } from '../../../components/layout/Card';
import { Row, Stack } from '../../../components/layout/Stack';
import { PriceChange } from '../../../components/symbol/PriceChange';
import { useLotFormat } from '../../../i18n/useLotFormat';

export function LastPriceCard({
  symbol,
}: {
  symbol: ListedSymbol;
}): ReactElement {
  const { t } = useTranslation();
  const lot = useLotFormat(symbol);
  const { lastPriceTHB } = symbol;
  const hint =
    lastPriceTHB === null
      ? t('symbols.prices.noneHint')
      : lot.perKg(lastPriceTHB);
  return (
    <Card variant="filled" role="group" aria-label={t('symbols.prices.last')}>
      <Stack gap="none">
        <AppText variant="label" color="muted">
          {t('symbols.prices.last')}
        </AppText>
        {lastPriceTHB === null ? (
          <AppText variant="section">{t('symbols.prices.none')}</AppText>
        ) : (
          <Row justify="space-between" wrap>
            <AppText variant="hero">{lot.price(lastPriceTHB)}</AppText>
            <PriceChange changeTHB={symbol.priceChangeTHB} />
          </Row>
        )}
        {hint && <AppText color="muted">{hint}</AppText>}
      </Stack>
    </Card>
  );
}
