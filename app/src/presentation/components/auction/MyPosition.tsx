import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { formatBaht } from '@kwian/core/format/numbers';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLotFormat } from '../../i18n/useLotFormat';
import { makeStyles, useTheme } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Stack';
import {
  asLastKnown,
  describePosition,
  type PositionLook,
} from './describePosition';

interface MyPositionProps extends Pick<Auction, 'symbol' | 'myPosition'> {
  isLive: boolean;
}

/** Where the buyer stands in a running auction. */
export const MyPosition = memo(function MyPosition({
  symbol,
  myPosition,
  isLive,
}: MyPositionProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const lot = useLotFormat(symbol);

  function look(): PositionLook {
    if (!myPosition)
      return {
        label: t('auctions.position.none'),
        tone: 'neutral',
        icon: CircleDashed,
      };
    const known = describePosition(myPosition, 'live', lot);
    return isLive ? known : asLastKnown(known);
  }

  const { label, tone, icon } = look();
  return (
    <Row
      role="status"
      aria-label={t('auctions.position.title')}
      style={[styles.position, { backgroundColor: tones[tone].fill }]}
    >
      <Icon icon={icon} tone={tone} />
      <AppText
        variant="strong"
        tone={tone}
        aria-live="polite"
        style={styles.words}
      >
        {label}
      </AppText>
      {isLive && myPosition && myPosition.winningT > 0 && (
        <AppText variant="label" tone={tone}>
          {formatBaht(myPosition.winningTHB)}
        </AppText>
      )}
    </Row>
  );
});

const useStyles = makeStyles(({ space, radius }) => ({
  position: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
}));
