import type { BuyerFile } from '@kwian/core/contract/admin/buyers';
import { maskTaxId } from '@kwian/core/format/identity';
import { MINUTE_MS } from '@kwian/core/limits';
import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BuyerStatusBadge } from '../../../../components/buyer/BuyerStatusBadge';
import { AppText } from '../../../../components/display/AppText';
import { Badge } from '../../../../components/display/Badge';
import { Card } from '../../../../components/layout/Card';
import { Row, Stack } from '../../../../components/layout/Stack';
import { useServerNow } from '../../../../hooks/connection/useServerNow';
import { useFormat } from '../../../../i18n/useFormat';
import { duplicateFlag, getTradingName, isResubmitted } from '../flags';
import { ChangeBadge } from './ChangeBadge';

export function BuyerCard({ buyer }: { buyer: BuyerFile }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const nowMs = useServerNow(MINUTE_MS);
  const tradingName = getTradingName(buyer);
  const duplicate = duplicateFlag(buyer);
  return (
    <Card
      onPress={() =>
        navigation.navigate('AdminBuyer', { userId: buyer.userId })
      }
    >
      <Stack gap="none">
        <AppText variant="title">{tradingName}</AppText>
        {buyer.companyName !== tradingName && (
          <AppText variant="label" color="label">
            {t('admin.buyers.newName', { name: buyer.companyName })}
          </AppText>
        )}
        <AppText variant="caption" color="muted">
          {format.join(maskTaxId(buyer.taxId), buyer.contactName)}
        </AppText>
        <AppText variant="caption" color="muted">
          {t('admin.buyers.submitted', {
            time: format.dayTime(buyer.submittedAt, nowMs),
          })}
        </AppText>
      </Stack>
      <Row wrap>
        <BuyerStatusBadge status={buyer.status} />
        {buyer.approvedDetails && <ChangeBadge />}
        {isResubmitted(buyer) && (
          <Badge tone="info" label={t('admin.buyers.resubmitted')} />
        )}
        {duplicate && (
          <Badge icon={Flag} tone={duplicate.tone} label={t(duplicate.label)} />
        )}
        {buyer.licenceExpiring && (
          <Badge
            icon={CalendarClock}
            tone="warning"
            label={t('admin.buyers.licenceDue')}
          />
        )}
      </Row>
    </Card>
  );
}
