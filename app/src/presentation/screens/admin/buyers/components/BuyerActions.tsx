import type { BuyerFile } from '@kwian/core/contract/admin/buyers';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '../../../../components/buyer/BuyerStatusBadge';
import { formatTradingLimit } from '../../../../components/buyer/formatTradingLimit';
import { Button } from '../../../../components/controls/Button';
import { ListRow } from '../../../../components/controls/ListRow';
import { Section } from '../../../../components/layout/Section';
import { Row, Stack } from '../../../../components/layout/Stack';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { awaitsReview, getTradingName } from '../flags';
import type { Decision } from './DecisionDialog';

const LOOKS = {
  approve: STATUS_LOOKS.verified,
  reject: STATUS_LOOKS.rejected,
  suspend: STATUS_LOOKS.suspended,
  reinstate: STATUS_LOOKS.verified,
  limit: { icon: Gauge, tone: 'info' },
} as const;

interface ActionsProps {
  buyer: BuyerFile;
  onChoose: (decision: Decision) => void;
}

function decisionsOn(buyer: BuyerFile): Record<'main' | 'more', Decision[]> {
  const suspension = buyer.status === 'suspended' ? 'reinstate' : 'suspend';
  if (awaitsReview(buyer))
    return { main: ['reject', 'approve'], more: ['limit', suspension] };
  return {
    main: [suspension],
    more:
      buyer.review === 'verified'
        ? ['limit', 'approve', 'reject']
        : ['limit', 'approve'],
  };
}

export function MainActions({ buyer, onChoose }: ActionsProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <Row>
      {decisionsOn(buyer).main.map(decision => (
        <Stack key={decision} fill>
          <Button
            label={t(`admin.${decision}.action`)}
            variant={LOOKS[decision].tone === 'danger' ? 'danger' : 'primary'}
            disabled={!online}
            onPress={() => onChoose(decision)}
          />
        </Stack>
      ))}
    </Row>
  );
}

export function MoreActions({ buyer, onChoose }: ActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId, review } = buyer;
  const companyName = getTradingName(buyer);
  const titleOf = (decision: Decision): string =>
    review === 'verified' && (decision === 'approve' || decision === 'reject')
      ? t(`admin.${decision}.again`)
      : t(`admin.${decision}.action`);
  return (
    <Section title={t('admin.review.more')} gap="none">
      <ListRow
        flush
        icon={ScrollText}
        title={t('auditLog.history')}
        onPress={() =>
          navigation.navigate('AdminAuditLog', { userId, companyName })
        }
      />
      {decisionsOn(buyer).more.map(decision => (
        <ListRow
          key={decision}
          flush
          {...LOOKS[decision]}
          title={titleOf(decision)}
          value={
            decision === 'limit'
              ? formatTradingLimit(buyer.limitTHB, t)
              : undefined
          }
          onPress={() => onChoose(decision)}
        />
      ))}
    </Section>
  );
}
