import {
  accountRoutes,
  ERASED_IDENTIFIER_YEARS,
  isHeld,
  type DeletionRequest,
} from '@kwian/core/contract/admin/account';
import { decisionReasonIn } from '@kwian/core/rules/members/decisionReasons';
import { useNavigation } from '@react-navigation/native';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeletionProgress } from '../../../components/account/DeletionProgress';
import { STATUS_LOOKS } from '../../../components/buyer/BuyerStatusBadge';
import { Button } from '../../../components/controls/Button';
import { PagedList } from '../../../components/data/PagedList';
import { AppText } from '../../../components/display/AppText';
import { Callout } from '../../../components/display/Callout';
import { ConfirmButton } from '../../../components/form/ConfirmButton';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useFormat } from '../../../i18n/useFormat';

function DeletionCard({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const complete = useApiMutation(accountRoutes.completeDeletion);
  const { language } = useFormat();
  const navigation = useNavigation();
  const { id, userId, organisation, email, state, holds, suspendReason } =
    request;
  const account = email ?? t('adminRequests.deletions.erased');
  return (
    <Card>
      <View>
        <AppText variant="title">{organisation ?? account}</AppText>
        {organisation !== null && (
          <AppText variant="caption" color="muted">
            {email}
          </AppText>
        )}
      </View>
      {suspendReason ? (
        <Callout
          {...STATUS_LOOKS.suspended}
          title={t('adminRequests.deletions.suspended', {
            reason: decisionReasonIn(suspendReason, language),
          })}
          message={t('adminRequests.deletions.hashesKept', {
            years: ERASED_IDENTIFIER_YEARS,
          })}
        />
      ) : null}
      <DeletionProgress request={request} />
      {request.buyerStatus && (
        <Button
          small
          variant="secondary"
          label={t('adminRequests.deletions.openFile')}
          aria-label={`${t('adminRequests.deletions.openFile')}: ${account}`}
          onPress={() => navigation.navigate('AdminBuyer', { userId })}
        />
      )}
      {state === 'open' && !isHeld(holds) && (
        <ConfirmButton
          small
          label={t('adminRequests.deletions.complete')}
          subject={account}
          question={t('adminRequests.deletions.question')}
          message={t('adminRequests.deletions.warning', { email: account })}
          onConfirm={() => complete.mutateAsync({ params: { id } })}
        />
      )}
    </Card>
  );
}

export function DeletionsScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useApiList(accountRoutes.listDeletions, {});
  return (
    <Screen title={t('adminRequests.deletions.title')} scroll={false}>
      <PagedList
        list={list}
        keyOf={request => request.id}
        bandOf={request => t(`adminRequests.deletions.${request.state}`)}
        renderItem={request => <DeletionCard request={request} />}
        empty={
          <EmptyState
            icon={Eraser}
            title={t('adminRequests.deletions.empty')}
            message={t('adminRequests.deletions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
