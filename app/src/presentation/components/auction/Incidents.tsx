import type { Incident } from '@kwian/core/contract/auctions/incidents';
import type { Language } from '@kwian/core/language';
import { decisionReasonIn } from '@kwian/core/rules/members/decisionReasons';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuoteFormat } from '../../hooks/auctions/useQuoteFormat';
import { i18n } from '../../i18n/i18n';
import { useFormat } from '../../i18n/useFormat';
import { AppText } from '../display/AppText';
import { Callout } from '../display/Callout';
import { Section } from '../layout/Section';
import { Stack } from '../layout/Stack';
import {
  compareAuctionFields,
  type AuctionFields,
} from './compareAuctionFields';

const FIELDS = [
  'status',
  'heldAt',
  'incidents',
  'symbol',
  'myBidderCode',
] as const;

interface IncidentProps {
  auction: AuctionFields<typeof FIELDS>;
}

export function formatIncidentReason(
  { reason, holdCause }: Incident,
  language: Language,
): string | null {
  if (reason !== null) return decisionReasonIn(reason, language);
  return holdCause && i18n.t(`auctions.incidents.holdCause.${holdCause}`);
}

export const findCurrentHold = ({
  heldAt,
  incidents,
}: IncidentProps['auction']): Incident | undefined =>
  heldAt ? incidents.filter(({ kind }) => kind === 'held').pop() : undefined;

/** Why the lot is on hold. Renders nothing unless it is. */
export function HoldNotice({ auction }: IncidentProps): ReactElement | null {
  const { t } = useTranslation();
  const { language } = useFormat();
  if (auction.status !== 'live' || !auction.heldAt) return null;
  const hold = findCurrentHold(auction);
  return (
    <Callout
      tone="warning"
      icon={CirclePause}
      title={
        (hold && formatIncidentReason(hold, language)) ??
        t('auctions.incidents.holdCause.admin')
      }
      message={t('auctions.incidents.holdEffect')}
    />
  );
}

/** Outages, holds and voided bids, newest first. Renders nothing if there were none. */
export const IncidentList = memo(function IncidentList({
  auction,
}: IncidentProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = useQuoteFormat(auction.symbol);
  if (auction.incidents.length === 0) return null;
  const title = t('auctions.incidents.title');
  const getTextKey = ({
    kind,
    voidedBid,
  }: Incident): Incident['kind'] | 'ownVoided' =>
    voidedBid && voidedBid.bidderCode === auction.myBidderCode
      ? 'ownVoided'
      : kind;
  return (
    <Section title={title}>
      <Stack gap="sm" role="list" aria-label={title}>
        {[...auction.incidents].reverse().map(incident => (
          <Stack key={incident.seq} gap="none" role="listitem">
            <AppText variant="strong">
              {t(`auctions.incidents.kind.${getTextKey(incident)}`, {
                time: format.time(incident.endsAt),
                bidder: incident.voidedBid?.bidderCode ?? '',
                terms: incident.voidedBid ? lot.terms(incident.voidedBid) : '',
              })}
            </AppText>
            <AppText variant="caption" color="muted">
              {format.join(
                format.time(incident.createdAt, 'dayTime'),
                formatIncidentReason(incident, format.language),
              )}
            </AppText>
          </Stack>
        ))}
      </Stack>
    </Section>
  );
}, compareAuctionFields(FIELDS));
