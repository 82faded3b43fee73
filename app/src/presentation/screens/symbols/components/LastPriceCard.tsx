import type { ListedSymbol } from '@kwian/core/contract/symbols';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLotFormat } from '../../../i18n/useLotFormat';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Row, Stack } from '../../../components/common/Stack';
import { PriceChange } from '../../../components/symbol/PriceChange';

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
