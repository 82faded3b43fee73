import type { ListedSymbol } from '@kwian/core/contract/symbols/symbols';
import {
  formatGrade,
  formatLimit,
  formatPackaging,
} from '@kwian/core/format/definition';
import { tellsWaterContent } from '@kwian/core/rules/symbols/parameters';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { useLotFormat } from '../../i18n/useLotFormat';
import { makeStyles } from '../../theme/theme';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';
import { CommodityIcon } from '../display/CommodityIcon';
import { Row, Stack } from '../layout/Stack';
import { PriceChange } from './PriceChange';
import { useWeightBasisName } from './useWeightBasisName';

const DISC_SIZE = 40;

function useTermsLine(symbol: ListedSymbol): string {
  const { t } = useTranslation();
  const format = useFormat();
  const { language } = format;
  const { limits, weightBasis, deliveryTerms } = symbol;
  const headline = limits.find(tellsWaterContent) ?? limits[0];
  const commodity = t(`common.commodity.${symbol.commodity}`);
  const grade = formatGrade(symbol, language);
  const weightBasisName = useWeightBasisName(symbol);
  return format.join(
    grade.includes(commodity) ? null : commodity,
    grade,
    headline ? formatLimit(headline, language) : t('symbols.gradedByEye'),
    weightBasis === 'dry' ? weightBasisName : null,
    formatPackaging(symbol.packaging, language),
    t(`symbols.deliveryTerms.${deliveryTerms}.within`, {
      days: symbol.deliveryDays,
    }),
  );
}

function LastPrice({ symbol }: { symbol: ListedSymbol }): ReactElement {
  const { t } = useTranslation();
  const lot = useLotFormat(symbol);
  if (symbol.lastPriceTHB === null)
    return (
      <AppText variant="caption" color="muted">
        {t('symbols.prices.none')}
      </AppText>
    );
  const perKg = lot.perKg(symbol.lastPriceTHB);
  return (
    <>
      <Row gap="xs" wrap>
        <AppText variant="title">{lot.price(symbol.lastPriceTHB)}</AppText>
        <PriceChange changeTHB={symbol.priceChangeTHB} />
      </Row>
      {perKg && (
        <AppText variant="caption" color="muted">
          {perKg}
        </AppText>
      )}
    </>
  );
}

interface SymbolRowProps {
  symbol: ListedSymbol;
  /** For a clerk, who knows the goods' name better than their code. */
  nameFirst?: boolean;
  onPress: () => void;
  /** Sits opposite the last price. */
  trailing?: ReactNode;
}

export function SymbolRow({
  symbol,
  nameFirst,
  onPress,
  trailing,
}: SymbolRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const termsLine = useTermsLine(symbol);
  const name = format.localized(symbol.name);
  return (
    <View role="group" aria-label={symbol.code} style={styles.row}>
      <Touchable onPress={() => onPress()} style={styles.summary}>
        <CommodityIcon commodity={symbol.commodity} size={DISC_SIZE} />
        <Stack gap="none" fill>
          <AppText variant="title">{nameFirst ? name : symbol.code}</AppText>
          <AppText variant={nameFirst ? 'label' : 'strong'}>
            {nameFirst ? symbol.code : name}
          </AppText>
          {symbol.retiredAt && (
            <Row>
              <Badge tone="warning" label={t('symbols.retiredBadge')} />
            </Row>
          )}
          <AppText variant="caption" color="muted">
            {termsLine}
          </AppText>
        </Stack>
      </Touchable>
      {(symbol.lastPriceTHB !== null || trailing) && (
        <Row style={styles.market}>
          <Stack gap="none" fill>
            <LastPrice symbol={symbol} />
          </Stack>
          {trailing}
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  summary: { flexDirection: 'row', gap: space.md },
  market: { paddingLeft: DISC_SIZE + space.md },
}));
