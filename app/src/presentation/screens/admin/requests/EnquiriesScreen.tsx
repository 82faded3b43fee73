import {
  enquiryRoutes,
  type Enquiry,
} from '@kwian/core/contract/admin/enquiries';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PagedList } from '../../../components/data/PagedList';
import { AppText } from '../../../components/display/AppText';
import { DetailBlock } from '../../../components/display/DetailBlock';
import { ConfirmButton } from '../../../components/form/ConfirmButton';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { Row } from '../../../components/layout/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useFormat } from '../../../i18n/useFormat';

function EnquiryCard({ enquiry }: { enquiry: Enquiry }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const remove = useApiMutation(enquiryRoutes.remove);
  const { id, name, organisation, contact } = enquiry;
  return (
    <Card>
      <View>
        <AppText variant="title">{organisation}</AppText>
        <AppText variant="caption" color="muted">
          {format.join(name, enquiry.country)}
        </AppText>
      </View>
      <AppText variant="label" color="label">
        {enquiry.commodities}
      </AppText>
      <AppText selectable>{enquiry.message}</AppText>
      {contact !== null && (
        <Card variant="filled">
          <DetailBlock
            label={t('adminRequests.enquiries.replyTo')}
            value={contact}
          />
        </Card>
      )}
      <Row justify="space-between" wrap>
        <AppText variant="caption" color="muted">
          {format.time(enquiry.createdAt, 'dateTime')}
        </AppText>
        <ConfirmButton
          small
          label={t('common.remove')}
          subject={organisation}
          question={t('adminRequests.enquiries.removeTitle')}
          message={t('adminRequests.enquiries.removeMessage', { name })}
          onConfirm={() => remove.mutateAsync({ params: { id } })}
        />
      </Row>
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
