import type { Incident } from '@kwian/core/contract/auctions/incidents';
import { MAX_HOLD_MS } from '@kwian/core/rules/auctions/auctionTime';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatIncidentReason } from '../../../../components/auction/Incidents';
import { Callout } from '../../../../components/display/Callout';
import { useFormat } from '../../../../i18n/useFormat';

export function HoldCallout({ hold }: { hold: Incident }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const message = t('adminAuctions.waiting.deadline', {
    time: format.time(Date.parse(hold.createdAt) + MAX_HOLD_MS, 'dayTime'),
  });
  return hold.holdCause === 'totals_mismatch' ? (
    <Callout
      tone="danger"
      icon={Wrench}
      title={t('adminAuctions.repair.cause')}
      message={message}
    />
  ) : (
    <Callout
      tone="warning"
      icon={CirclePause}
      title={formatIncidentReason(hold, format.language) ?? undefined}
      message={message}
    />
  );
}
