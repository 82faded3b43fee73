import { bidRoutes } from '@kwian/core/contract/auctions/bids';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/display/AppText';
import { Gradient } from '../../../components/display/Gradient';
import { Row } from '../../../components/layout/Stack';
import { useApiQuery } from '../../../hooks/api/useApiQuery';
import { useAreListsLive } from '../../../hooks/auctions/useAreListsLive';
import { useFormat } from '../../../i18n/useFormat';
import { makeStyles } from '../../../theme/theme';

/** What the buyer would get and owe if every live auction closed now. */
export function WinningTotals(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const isLive = useAreListsLive();
  const { data: totals } = useApiQuery(bidRoutes.totals, {});
  if (!totals) return null;
  const { winningT, winningDryT } = totals;
  const weighed = format.tonnes(winningT - winningDryT);
  const dry = format.tonnes(winningDryT, 'dry');
  const withDry = winningDryT < winningT ? `${weighed} + ${dry}` : dry;
  const position =
    totals.auctionCount === 0
      ? t('auctions.totals.none')
      : t('auctions.totals.winning', { count: totals.auctionCount });
  return (
    <Gradient accessible role="status" style={styles.totals}>
      <AppText variant="label" color="onGradientMuted">
        {isLive ? position : t('auctions.position.lastKnown', { position })}
      </AppText>
      <Row justify="space-between" wrap>
        <AppText variant="header" color="onGradient">
          {winningDryT > 0 ? withDry : weighed}
        </AppText>
        <AppText variant="header" color="onGradient">
          {format.baht(totals.winningTHB)}
        </AppText>
      </Row>
      {totals.autoBidCount > 0 && (
        <AppText variant="label" color="onGradient">
          {t('auctions.totals.autoBids', {
            count: totals.autoBidCount,
            total: format.baht(totals.autoBidsTHB),
          })}
        </AppText>
      )}
      {totals.headroomTHB !== null && (
        <AppText variant="label" color="onGradient">
          {t('auctions.totals.headroom', {
            total: format.baht(totals.headroomTHB),
          })}
        </AppText>
      )}
    </Gradient>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  totals: {
    marginHorizontal: space.gutter,
    marginBottom: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderRadius: radius.section,
  },
}));
