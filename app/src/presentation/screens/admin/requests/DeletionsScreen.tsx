import {
  accountRoutes,
  isHeld,
  type DeletionRequest,
} from '@kwian/core/contract/account';
import Eraser from 'lucide-react-native/icons/eraser';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DeletionProgress } from '../../../components/account/DeletionProgress';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { ConfirmSheet } from '../../../components/common/ConfirmSheet';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { PagedList } from '../../../components/data/PagedList';
import { useApiList } from '../../../hooks/useApiList';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useOnline } from '../../../hooks/useOnline';

interface RequestProps {
  request: DeletionRequest;
}

function CompleteSheet({
  request: { id, email },
  onClose,
}: RequestProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const complete = useApiMutation(accountRoutes.completeDeletion, {
    alsoChanges: ['desk', 'buyers'],
    onSuccess: onClose,
  });
  return (
    <ConfirmSheet
      destructive
      title={t('adminRequests.deletions.question')}
      message={t('adminRequests.deletions.warning', {
        email: email ?? t('adminRequests.deletions.erased'),
      })}
      confirmLabel={t('adminRequests.deletions.complete')}
      busy={complete.isPending}
      error={complete.error}
      disabled={!online}
      onConfirm={() => complete.mutate({ params: { id } })}
      onClose={onClose}
    />
  );
}

function DeletionCard({ request }: RequestProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [isAsking, setAsking] = useState(false);
  const { organisation, email, state, holds } = request;
  return (
    <Card>
      <View>
        <AppText variant="title">
          {organisation ?? email ?? t('adminRequests.deletions.erased')}
        </AppText>
        {organisation !== null && (
          <AppText variant="caption" color="muted">
            {email}
          </AppText>
        )}
      </View>
      <DeletionProgress request={request} />
      {state === 'open' && (
        <Button
          small
          variant="danger"
          label={t('adminRequests.deletions.complete')}
          disabled={!online || isHeld(holds)}
          onPress={() => setAsking(true)}
        />
      )}
      {isAsking && (
        <CompleteSheet request={request} onClose={() => setAsking(false)} />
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
