import type {
  AdminAction,
  AuditLogEntry,
} from '@kwian/core/contract/services/auditLog';
import { formatLotName } from '@kwian/core/format/lotName';
import { bangkokDayStartMs } from '@kwian/core/format/time';
import { decisionReasonIn } from '@kwian/core/rules/members/decisionReasons';
import {
  StackActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import PenLine from 'lucide-react-native/icons/pen-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '../../../../components/buyer/BuyerStatusBadge';
import { commodityNames } from '../../../../components/buyer/commodityNames';
import { formatTradingLimit } from '../../../../components/buyer/formatTradingLimit';
import { ListRow } from '../../../../components/controls/ListRow';
import { AppText } from '../../../../components/display/AppText';
import type { IconShape } from '../../../../components/display/Icon';
import { useFormat } from '../../../../i18n/useFormat';
import type { Tone } from '../../../../theme/colors';

const LOOKS: Partial<Record<AdminAction, { icon: IconShape; tone: Tone }>> = {
  buyer_approved: STATUS_LOOKS.verified,
  buyer_rejected: STATUS_LOOKS.rejected,
  change_approved: STATUS_LOOKS.verified,
  change_rejected: STATUS_LOOKS.rejected,
  buyer_suspended: STATUS_LOOKS.suspended,
  buyer_reinstated: { icon: Undo2, tone: 'success' },
  document_viewed: { icon: Eye, tone: 'neutral' },
};

/** The screen that shows what an entry is about, if there is one. */
function getTargetScreen(
  { action, refId, buyerId, companyName }: AuditLogEntry,
  namesBuyer: boolean,
): NavigationAction | undefined {
  if (action.startsWith('auction_') || action === 'bid_voided')
    return StackActions.push('AuctionDetail', { auctionId: refId });
  if (action === 'dispute_resolved')
    return StackActions.push('AdminDispute', { disputeId: refId });
  if (namesBuyer && companyName !== null)
    return StackActions.push('AdminBuyer', { userId: buyerId });
  return undefined;
}

interface AuditLogRowProps {
  entry: AuditLogEntry;
  namesBuyer: boolean;
}

export function AuditLogRow({
  entry,
  namesBuyer,
}: AuditLogRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const screen = getTargetScreen(entry, namesBuyer);
  const { paper, commodities = [], revision, day, lot, limitTHB } = entry.facts;
  const subject = format.join(
    namesBuyer ? entry.companyName : null,
    paper && t(`profile.paper.${paper}`),
    day && format.time(bangkokDayStartMs(day), 'date'),
    commodityNames(commodities, t),
    limitTHB === undefined ? null : formatTradingLimit(limitTHB, t),
    revision === undefined ? null : t('auditLog.revision', { revision }),
  );
  return (
    <ListRow
      icon={PenLine}
      {...LOOKS[entry.action]}
      title={t(`auditLog.action.${entry.action}`)}
      onPress={screen && (() => navigation.dispatch(screen))}
    >
      {subject ? <AppText variant="caption">{subject}</AppText> : null}
      {lot && (
        <AppText variant="caption">
          {formatLotName(lot, format.language)}
        </AppText>
      )}
      {entry.note ? (
        <AppText variant="caption">
          {decisionReasonIn(entry.note, format.language)}
        </AppText>
      ) : null}
      <AppText variant="caption" color="muted">
        {format.join(
          format.time(entry.createdAt),
          entry.source === 'app'
            ? entry.adminEmail
            : t(`auditLog.source.${entry.source}`),
        )}
      </AppText>
    </ListRow>
  );
}
