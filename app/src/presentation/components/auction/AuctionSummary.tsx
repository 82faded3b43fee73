import type { Auction } from '@kwian/core/contract/auctions/auctions';
import { formatFigure } from '@kwian/core/format/definition';
import { formatLotNumber } from '@kwian/core/format/lotName';
import { formatPriceFigure } from '@kwian/core/format/prices';
import { parameterName } from '@kwian/core/rules/symbols/parameters';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAreListsLive } from '../../hooks/auctions/useAreListsLive';
import { useQuoteFormat } from '../../hooks/auctions/useQuoteFormat';
import { useFormat, type Format } from '../../i18n/useFormat';
import { Countdown } from '../data/Countdown';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { PricePill } from '../display/PricePill';
import { Row } from '../layout/Stack';
import { asLastKnown } from './describePosition';
import { useHours } from './useHours';
import { usePhase } from './usePhase';
import { useStanding } from './useStanding';

const MUTED = { variant: 'caption', color: 'muted' } as const;

const PHASE_COLORS = {
  upcoming: 'label',
  opening: 'label',
  held: 'warning',
  closing: 'label',
  closed: 'muted',
  cancelled: 'danger',
} as const;

interface PartProps {
  auction: Auction;
  mayBeOld: boolean;
}

/** From the lowest winning price to the high bid, so that a small top bid does not mislead. */
function WinningPrices({ auction, mayBeOld }: PartProps): ReactElement | null {
  const { t } = useTranslation();
  const lot = useQuoteFormat(auction.symbol);
  const { status, highBidTHB, lowestWinningTHB } = auction;
  if (status === 'scheduled' || status === 'cancelled') return null;
  if (highBidTHB === null)
    return (
      <AppText variant="label" color="muted">
        {t(status === 'live' ? 'auctions.noBids' : 'auctions.unsold')}
      </AppText>
    );
  const label =
    lowestWinningTHB === null || lowestWinningTHB === highBidTHB
      ? lot.amount(highBidTHB)
      : `${lot.amount(lowestWinningTHB)}–${formatPriceFigure(highBidTHB, lot.priceUnit)}`;
  return (
    <PricePill label={label} small faded={mayBeOld || status === 'closed'} />
  );
}

function TimeLeft({ auction }: { auction: Auction }): ReactElement {
  const { t } = useTranslation();
  const phase = usePhase(auction);
  const hours = useHours(auction, {
    omitsToday: auction.status !== 'scheduled',
  });
  if (phase === 'upcoming')
    return (
      <AppText variant="label" color="label">
        {hours}
      </AppText>
    );
  return (
    <Row style={styles.shrinking}>
      {phase === 'live' ? (
        <Countdown
          to={auction.endsAt}
          variant="label"
          weight="heavy"
          color="primary"
        />
      ) : (
        <AppText variant="label" color={PHASE_COLORS[phase]}>
          {t(`auctions.phase.${phase}`)}
        </AppText>
      )}
      <AppText {...MUTED} style={styles.shrinking}>
        {hours}
      </AppText>
    </Row>
  );
}

function Standing({ auction, mayBeOld }: PartProps): ReactElement | null {
  const format = useFormat();
  const standing = useStanding(auction);
  if (!standing) return null;
  const { label, tone, icon } = mayBeOld ? asLastKnown(standing) : standing;
  const ending = auction.myAutoBid?.state === 'ended' ? standing.detail : null;
  return (
    <Row gap="xs" style={styles.shrinking}>
      <Icon icon={icon} size={14} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.shrinking}>
        {format.join(label, ending)}
      </AppText>
    </Row>
  );
}

function formatKeyMeasurement(
  { keyMeasurement }: Auction,
  format: Format,
): string | undefined {
  if (!keyMeasurement) return undefined;
  const { parameter, value, unit } = keyMeasurement;
  // Thai traders say DRC too, and its full name would fill the line.
  const language = parameter === 'drc' ? 'en' : format.language;
  return `${parameterName(parameter)[language]} ${formatFigure(value, unit, format.language)}`;
}

/** A lot in four lines: goods and price, seller, volume and minimum, then time and position. */
export function AuctionSummary({
  auction,
}: {
  auction: Auction;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { symbol, cooperative, lotNumber } = auction;
  const lot = useQuoteFormat(symbol);
  const mayBeOld = !useAreListsLive() && auction.status === 'live';
  return (
    <View>
      <Row>
        <AppText
          variant="strong"
          weight="heavy"
          numberOfLines={2}
          style={styles.filling}
        >
          {format.localized(symbol.name)}
        </AppText>
        <WinningPrices auction={auction} mayBeOld={mayBeOld} />
      </Row>
      <Row justify="space-between" gap="none" wrap>
        <AppText variant="label" style={styles.shrinking}>
          {format.join(
            lot.tonnes(auction.volumeT),
            formatKeyMeasurement(auction, format),
          )}
        </AppText>
        <AppText {...MUTED}>
          {t('auctions.minimumOf', { price: lot.price(auction.minPriceTHB) })}
        </AppText>
      </Row>
      <Row>
        <AppText {...MUTED} numberOfLines={1} style={styles.filling}>
          {/* An offer that is being previewed has no number yet. */}
          {format.join(
            lotNumber > 0 ? formatLotNumber(lotNumber, format.language) : null,
            cooperative.name,
          )}
        </AppText>
        <AppText {...MUTED} numberOfLines={1} style={styles.province}>
          {cooperative.province}
        </AppText>
      </Row>
      <Row justify="space-between" gap="none" wrap>
        <TimeLeft auction={auction} />
        <AppText {...MUTED}>{symbol.code}</AppText>
      </Row>
      <Standing auction={auction} mayBeOld={mayBeOld} />
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  shrinking: { flexShrink: 1 },
  province: { maxWidth: '40%' },
});
