import type { SymbolSummary } from '@kwian/core/contract/symbols/definition';
import type { ReactElement } from 'react';
import { useLanguage } from '../../i18n/i18n';
import { AppText } from '../display/AppText';
import { CommodityIcon } from '../display/CommodityIcon';
import { Row, Stack } from '../layout/Stack';

export function SymbolHeading({
  symbol,
}: {
  symbol: Pick<SymbolSummary, 'code' | 'commodity' | 'name'>;
}): ReactElement {
  const language = useLanguage();
  return (
    <Row gap="md">
      <CommodityIcon commodity={symbol.commodity} />
      <Stack gap="none" fill>
        <AppText variant="title">{symbol.name[language]}</AppText>
        <AppText variant="label" color="muted">
          {symbol.code}
        </AppText>
      </Stack>
    </Row>
  );
}
