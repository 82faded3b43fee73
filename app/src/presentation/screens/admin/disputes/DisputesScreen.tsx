import {
  disputeRoutes,
  type ListedDispute,
} from '@kwian/core/contract/orders/disputes';
import { formatLotName, toLotFacts } from '@kwian/core/format/lotName';
import { formatRemedy, OUTCOME_NAMES } from '@kwian/core/format/orderStates';
import { useNavigation } from '@react-navigation/native';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/data/PagedList';
import { AppText } from '../../../components/display/AppText';
import { Badge } from '../../../components/display/Badge';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { Row, Stack } from '../../../components/layout/Stack';
import { buyerName } from '../../../components/order/buyerName';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { useLanguage } from '../../../i18n/i18n';
import { useFormat } from '../../../i18n/useFormat';

function ProgressBadge({ dispute }: { dispute: ListedDispute }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  if (dispute.outcome !== 'open')
    return <Badge label={OUTCOME_NAMES[dispute.outcome][language]} />;
  return dispute.answeredAt ? (
    <Badge tone="info" label={t('orders.desk.answered')} />
  ) : (
    <Badge tone="warning" label={t('orders.desk.unanswered')} />
  );
}

function DisputeCard({ dispute }: { dispute: ListedDispute }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { order } = dispute;
  return (
    <Card
      onPress={() => navigation.navigate('AdminOrder', { orderId: order.id })}
    >
      <Row justify="space-between">
        <AppText variant="strong" color="label">
          {order.reference}
        </AppText>
        <ProgressBadge dispute={dispute} />
      </Row>
      <Stack gap="none">
        <AppText variant="label">
          {t(`orders.dispute.complaintOf.${dispute.raisedBy}`)}
        </AppText>
        <AppText numberOfLines={2}>
          {dispute.reason ?? t('orders.dispute.erased')}
        </AppText>
      </Stack>
      {dispute.remedy && (
        <AppText variant="label" color="label">
          {formatRemedy(dispute.remedy, format.language)}
        </AppText>
      )}
      <AppText variant="caption" color="muted">
        {format.join(
          formatLotName(toLotFacts(order), format.language),
          buyerName(order, t),
        )}
      </AppText>
      <Row justify="space-between">
        <AppText variant="caption" color="muted">
          {format.time(dispute.createdAt, 'dateTime')}
        </AppText>
        <AppText variant="title">{format.baht(order.totalTHB)}</AppText>
      </Row>
    </Card>
  );
}

export function DisputesScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useApiList(disputeRoutes.list, {});
  return (
    <Screen title={t('orders.desk.title')} scroll={false}>
      <PagedList
        list={list}
        keyOf={dispute => dispute.id}
        bandOf={dispute =>
          t(
            dispute.outcome === 'open'
              ? 'orders.desk.open'
              : 'orders.desk.decided',
          )
        }
        renderItem={dispute => <DisputeCard dispute={dispute} />}
        empty={
          <EmptyState
            icon={Scale}
            title={t('orders.desk.emptyTitle')}
            message={t('orders.desk.empty')}
          />
        }
      />
    </Screen>
  );
}
