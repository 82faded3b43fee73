import { formatBaht } from '@kwian/core/format/numbers';
import type { ReactElement } from 'react';
import { makeStyles } from '../../theme/theme';
import { AppText, MAX_FIXED_FONT_SCALE } from './AppText';
import { Gradient } from './Gradient';

interface PricePillProps {
  amountTHB: number;
  large?: boolean;
}

/** For the one price that matters on a card or screen. */
export function PricePill({ amountTHB, large }: PricePillProps): ReactElement {
  const styles = useStyles();
  return (
    <Gradient style={[styles.pill, large && styles.large]}>
      <AppText
        variant={large ? 'header' : 'title'}
        color="onGradient"
        align="center"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {formatBaht(amountTHB)}
      </AppText>
    </Gradient>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  pill: {
    borderRadius: radius.pill,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
  large: { paddingHorizontal: space.field, paddingVertical: 6 },
}));
