import { enquiryRoutes, type Enquiry } from '@kwian/core/contract/enquiries';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { DetailRow } from '../../../components/common/DetailRow';
import { Divider } from '../../../components/common/Divider';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { PagedList } from '../../../components/data/PagedList';
import { useApiList } from '../../../hooks/useApiList';
import { useFormat } from '../../../i18n/useFormat';

function EnquiryCard({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card>
      <View>
        <AppText variant="title">{enquiry.organisation}</AppText>
        <AppText variant="caption" color="muted">
          {format.join(enquiry.name, enquiry.country)}
        </AppText>
      </View>
      <AppText selectable>{enquiry.message}</AppText>
      <Divider />
      <DetailRow label={t('enquiry.commodities')} value={enquiry.commodities} />
      <DetailRow
        label={t('adminRequests.enquiries.sent')}
        value={format.time(enquiry.createdAt, 'dateTime')}
      />
      {enquiry.contact !== null && (
        <Card variant="filled">
          <View>
            <AppText variant="caption" color="muted">
              {t('adminRequests.enquiries.replyTo')}
            </AppText>
            <AppText variant="strong" selectable>
              {enquiry.contact}
            </AppText>
          </View>
        </Card>
      )}
    </Card>
  );
}

export function EnquiriesScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useApiList(enquiryRoutes.list, {});
  return (
    <Screen title={t('adminRequests.enquiries.title')} scroll={false}>
      <PagedList
        list={list}
        keyOf={enquiry => enquiry.id}
        renderItem={enquiry => <EnquiryCard enquiry={enquiry} />}
        empty={
          <EmptyState
            icon={Inbox}
            title={t('adminRequests.enquiries.empty')}
            message={t('adminRequests.enquiries.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
