import {
  isHeld,
  type DeletionRequest,
} from '@kwian/core/contract/admin/account';
import { accountRefusals } from '@kwian/core/contract/refusals/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/connection/useServerNow';
import { useFormat } from '../../i18n/useFormat';
import { Callout } from '../display/Callout';
import { DetailRow } from '../display/DetailRow';

/** A deletion request's dates and what holds it up, the same for the user and the admin. */
export function DeletionProgress({
  request: { createdAt, dueAt, completedAt, holds },
}: {
  request: DeletionRequest;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isOverdue = useServerTime(nowMs => nowMs > Date.parse(dueAt));
  return (
    <>
      <DetailRow
        label={t('account.deletion.requestedOn')}
        value={format.time(createdAt, 'date')}
      />
      {completedAt ? (
        <DetailRow
          label={t('account.deletion.completedOn')}
          value={format.time(completedAt, 'date')}
        />
      ) : (
        <DetailRow
          label={t(
            isOverdue
              ? 'account.deletion.overdueSince'
              : 'account.deletion.dueOn',
          )}
          value={format.time(dueAt, 'date')}
          tone={isOverdue ? 'danger' : undefined}
        />
      )}
      {isHeld(holds) && (
        <Callout
          tone="warning"
          message={format.localized(
            accountRefusals.deletion_held(holds).reason,
          )}
        />
      )}
    </>
  );
}
