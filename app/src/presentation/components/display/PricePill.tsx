import { formatBaht } from '@kwian/core/format/numbers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { AppText, MAX_FIXED_FONT_SCALE } from './AppText';
import { Gradient } from './Gradient';

interface PricePillProps {
  amountTHB: number;
  large?: boolean;
  /** Greys a price that may no longer hold. */
  faded?: boolean;
}

/** For the one price that matters on a card or screen. */
export function PricePill({
  amountTHB,
  large,
  faded,
}: PricePillProps): ReactElement {
  const styles = useStyles();
  const Ground = faded ? View : Gradient;
  return (
    <Ground style={[styles.pill, large && styles.large, faded && styles.faded]}>
      <AppText
        variant={large ? 'header' : 'title'}
        color={faded ? 'text' : 'onGradient'}
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {formatBaht(amountTHB)}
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
  faded: { backgroundColor: colors.border },
}));
