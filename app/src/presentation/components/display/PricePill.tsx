import { formatBaht } from '@kwian/core/format/numbers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { AppText, MAX_FIXED_FONT_SCALE } from './AppText';
import { Gradient } from './Gradient';

type PricePillProps = ({ amountTHB: number } | { label: string }) & {
  large?: boolean;
  small?: boolean;
  /** Greys a price that may no longer hold. */
  faded?: boolean;
};

/** For the one price that matters on a card or screen. */
export function PricePill({
  large,
  small,
  faded,
  ...price
}: PricePillProps): ReactElement {
  const styles = useStyles();
  const Ground = faded ? View : Gradient;
  const regularVariant = small ? 'strong' : 'title';
  return (
    <Ground
      style={[
        styles.pill,
        large && styles.large,
        small && styles.small,
        faded && styles.faded,
      ]}
    >
      <AppText
        variant={large ? 'header' : regularVariant}
        weight="heavy"
        color={faded ? 'text' : 'onGradient'}
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {'label' in price ? price.label : formatBaht(price.amountTHB)}
      </AppText>
    </Ground>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  pill: {
    borderRadius: radius.pill,
    paddingHorizontal: space.md,
    paddingVertical: 2,
  },
  large: { paddingHorizontal: space.field, paddingVertical: 6 },
  small: { paddingHorizontal: 10, paddingVertical: 0 },
  faded: { backgroundColor: colors.border },
}));
