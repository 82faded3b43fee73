import type { AuctionDetail } from '@kwian/core/contract/auctions/auctions';
import { formatNumber } from '@kwian/core/format/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLotFormat } from '../../i18n/useLotFormat';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Row, Stack } from '../layout/Stack';

interface Stretch {
  holder: 'mine' | 'others' | 'bidFor' | 'open';
  tonnes: number;
}

/** The lot from its best price to its worst, with neighbours of one holder merged. */
function stretchesOf({
  book,
  myBidderCode,
  volumeT,
  coveredT,
}: AuctionDetail): Stretch[] {
  const stretches: Stretch[] = [];
  const rivals = myBidderCode === null ? 'bidFor' : 'others';
  for (const { bidderCode, filledT } of book) {
    const holder = bidderCode === myBidderCode ? 'mine' : rivals;
    const last = stretches[stretches.length - 1];
    if (last?.holder === holder) last.tonnes += filledT;
    else stretches.push({ holder, tonnes: filledT });
  }
  if (coveredT < volumeT)
    stretches.push({ holder: 'open', tonnes: volumeT - coveredT });
  return stretches;
}

/** Who would get the lot if it closed now. The right-hand end is outbid first. */
export function CoverageBar({
  auction,
}: {
  auction: AuctionDetail;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const lot = useLotFormat(auction.symbol);
  const stretches = stretchesOf(auction);
  const holders: Stretch['holder'][] =
    auction.myBidderCode === null
      ? ['bidFor', 'open']
      : ['mine', 'others', 'open'];
  const tonnesOf = (holder: Stretch['holder']): number =>
    stretches
      .filter(stretch => stretch.holder === holder)
      .reduce((sum, { tonnes }) => sum + tonnes, 0);
  return (
    <Stack gap="sm">
      <View
        accessible
        role="img"
        aria-label={t('auctions.coverage.covered', {
          part: formatNumber(auction.coveredT),
          tonnes: lot.tonnes(auction.volumeT),
        })}
        style={styles.bar}
      >
        {stretches.map(({ holder, tonnes }, place) => (
          <View
            key={place}
            style={[
              styles.stretch,
              styles[holder],
              { flexGrow: (100 * tonnes) / auction.volumeT },
            ]}
          />
        ))}
      </View>
      <View style={styles.legend}>
        {holders.map(holder => (
          <Row key={holder} gap="xs">
            <View style={[styles.key, styles[holder]]} />
            <AppText variant={holder === 'mine' ? 'label' : 'caption'}>
              {`${t(`auctions.coverage.${holder}`)} ${lot.tonnes(tonnesOf(holder))}`}
            </AppText>
          </Row>
        ))}
      </View>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 20 },
  stretch: { minWidth: 3, borderRadius: 4 },
  // Mine stands taller and the uncovered part is hollow, so colour is not the only sign.
  mine: { height: 20, backgroundColor: colors.primary },
  others: { height: 12, backgroundColor: colors.outline },
  bidFor: { height: 12, backgroundColor: colors.label },
  open: { height: 12, borderWidth: 1, borderColor: colors.outline },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter },
  key: { width: 10, maxHeight: 16, borderRadius: 3 },
}));
