import {
  accountRoutes,
  isHeld,
  type DeletionRequest,
} from '@kwian/core/contract/admin/account';
import Eraser from 'lucide-react-native/icons/eraser';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeletionProgress } from '../../../components/account/DeletionProgress';
import { PagedList } from '../../../components/data/PagedList';
import { AppText } from '../../../components/display/AppText';
import { ConfirmButton } from '../../../components/form/ConfirmButton';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useApiList } from '../../../hooks/api/useApiList';
import { useApiMutation } from '../../../hooks/api/useApiMutation';

function DeletionCard({ request }: { request: DeletionRequest }): ReactElement {
  const { t } = useTranslation();
  const complete = useApiMutation(accountRoutes.completeDeletion);
  const { id, organisation, email, state, holds } = request;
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
      <DeletionProgress request={request} />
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
