import {
  cooperativeRoutes,
  type CooperativeFile,
} from '@kwian/core/contract/members/cooperatives';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/controls/ListRow';
import { ConfirmButton } from '../../../../components/form/ConfirmButton';
import { Section } from '../../../../components/layout/Section';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useFormat } from '../../../../i18n/useFormat';

export function OpenInvitations({
  cooperative: { id, invitations },
}: {
  cooperative: CooperativeFile;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const revoke = useApiMutation(cooperativeRoutes.revokeInvitation);
  if (invitations.length === 0) return null;
  return (
    <Section title={t('adminMarket.invitations.title')} gap="none">
      {invitations.map(({ id: invitationId, issuedAt, expiresAt }) => {
        const issued = t('adminMarket.invitations.issued', {
          when: format.time(issuedAt, 'dateTime'),
        });
        return (
          <ListRow
            key={invitationId}
            flush
            title={issued}
            subtitle={t('adminMarket.invitations.expires', {
              when: format.time(expiresAt, 'dateTime'),
            })}
            trailing={
              <ConfirmButton
                small
                label={t('adminMarket.invitations.revoke')}
                subject={issued}
                question={t('adminMarket.invitations.revokeTitle')}
                message={t('adminMarket.invitations.revokeMessage')}
                onConfirm={() =>
                  revoke.mutateAsync({ params: { id, invitationId } })
                }
              />
            }
          />
        );
      })}
    </Section>
  );
}
