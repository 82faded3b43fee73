import {
  cooperativeRoutes,
  type CooperativeSummary,
  type IssuedInvitation,
} from '@kwian/core/contract/members/cooperatives';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { AppText } from '../../../../components/display/AppText';
import { Callout } from '../../../../components/display/Callout';
import { Card } from '../../../../components/layout/Card';
import { Sheet } from '../../../../components/overlays/Sheet';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useServices } from '../../../../hooks/app/useServices';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { errorMessage } from '../../../../i18n/errorMessage';
import { useFormat } from '../../../../i18n/useFormat';

interface CodeSheetProps {
  cooperative: CooperativeSummary;
  invitation: IssuedInvitation;
  onClose: () => void;
}

function CodeSheet({
  cooperative,
  invitation: { code, expiresAt },
  onClose,
}: CodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices().device;
  const when = useFormat().time(expiresAt, 'dateTime');
  const share = useMutation({
    mutationFn: () =>
      sharing.shareText(
        t('adminMarket.invitations.code'),
        t('adminMarket.invitations.message', {
          cooperative: cooperative.name,
          code,
          when,
        }),
      ),
  });
  return (
    <Sheet
      title={t('adminMarket.invitations.code')}
      onClose={onClose}
      footer={
        <>
          {share.isError && (
            <Callout
              tone="danger"
              message={t('adminMarket.invitations.shareFailed')}
            />
          )}
          <Button
            icon={Share}
            label={t('adminMarket.invitations.share')}
            onPress={share.mutate}
          />
          <Button variant="link" label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      <Card variant="filled">
        <AppText variant="hero" color="label" align="center" selectable>
          {code}
        </AppText>
      </Card>
      <AppText color="muted">
        {t('adminMarket.invitations.shownOnce', { when })}
      </AppText>
    </Sheet>
  );
}

export function InviteButton({
  cooperative,
}: {
  cooperative: CooperativeSummary;
}): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const invite = useApiMutation(cooperativeRoutes.invite);
  return (
    <>
      {invite.error && (
        <Callout tone="danger" message={errorMessage(invite.error)} />
      )}
      <Button
        icon={UserPlus}
        label={t('adminMarket.invitations.issue')}
        loading={invite.isPending}
        disabled={!online}
        onPress={() => invite.mutate({ params: { id: cooperative.id } })}
      />
      {invite.data && (
        <CodeSheet
          cooperative={cooperative}
          invitation={invite.data}
          onClose={invite.reset}
        />
      )}
    </>
  );
}
