import type { ClearingPrice } from '@kwian/core/contract/symbols/clearingPrice';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Polygon, Polyline, Svg } from 'react-native-svg';
import { AppText } from '../../../components/display/AppText';
import { Row, Stack } from '../../../components/layout/Stack';
import { useFormat } from '../../../i18n/useFormat';
import { useTheme } from '../../../theme/theme';

const HEIGHT = 120;
/** Half a caption's line, so that each grid line meets the middle of its label. */
const INSET = 10;

function Plot({
  values,
  width,
}: {
  values: number[];
  width: number;
}): ReactElement {
  const { colors } = useTheme();
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const yOf = (value: number): number =>
    INSET +
    (HEIGHT - 2 * INSET) * (high === low ? 0.5 : (high - value) / (high - low));
  const points = values.map((value, index) => ({
    x: INSET + ((width - 2 * INSET) * index) / (values.length - 1),
    y: yOf(value),
  }));
  const line = points.map(({ x, y }) => `${x},${y}`).join(' ');
  return (
    <Svg width={width} height={HEIGHT}>
      <Polygon
        points={`${INSET},${HEIGHT} ${line} ${width - INSET},${HEIGHT}`}
        fill={colors.tint}
      />
      {[...new Set([low, high])].map(yOf).map(y => (
        <Line
          key={y}
          x2={width}
          y1={y}
          y2={y}
          stroke={colors.outline}
          strokeDasharray="1 5"
        />
      ))}
      <Polyline
        points={line}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {points.map(({ x, y }, index) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={index === points.length - 1 ? 5 : 3}
          fill={colors.primary}
        />
      ))}
    </Svg>
  );
}

/** One point for each auction, oldest on the left. A single price makes no line. */
export function PriceChart({
  prices,
}: {
  prices: ClearingPrice[];
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const [newest, oldest] = [prices[0], prices[prices.length - 1]];
  if (!newest || !oldest || newest === oldest) return null;

  const values = prices.map(price => price.priceTHB).reverse();
  const scale = [...new Set([Math.max(...values), Math.min(...values)])];
  return (
    <Row
      accessible
      role="img"
      aria-label={t('symbols.prices.chart', {
        first: format.baht(oldest.priceTHB),
        last: format.baht(newest.priceTHB),
      })}
      align="flex-start"
    >
      <Stack gap="xs" fill>
        <View
          style={styles.plot}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
        >
          {width > 0 && <Plot values={values} width={width} />}
        </View>
        <Row justify="space-between" wrap>
          {[oldest, newest].map(({ auctionId, closedAt }) => (
            <AppText key={auctionId} variant="caption" color="muted">
              {format.time(closedAt, 'date')}
            </AppText>
          ))}
        </Row>
      </Stack>
      <Stack
        justify={scale.length > 1 ? 'space-between' : 'center'}
        style={styles.plot}
      >
        {scale.map(value => (
          <AppText key={value} variant="caption" color="muted">
            {format.baht(value)}
          </AppText>
        ))}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ plot: { height: HEIGHT } });
