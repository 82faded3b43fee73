import {
  symbolRoutes,
  type ListedSymbol,
} from '@kwian/core/contract/symbols/symbols';
import { useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { FieldError } from '../../../components/inputs/Field';
import { Stack } from '../../../components/layout/Stack';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useOnline } from '../../../hooks/connection/useOnline';
import { invalidateQueries } from '../../../store/invalidateQueries';

export function FollowButton({
  symbol: { id, code, followed },
}: {
  symbol: ListedSymbol;
}): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const client = useQueryClient();
  const toggle = useApiMutation(
    followed ? symbolRoutes.unfollow : symbolRoutes.follow,
    {
      // Stays busy until the symbol says so too, or the old label would flash.
      onSuccess: () => invalidateQueries(client, { areas: ['symbols'] }),
    },
  );
  return (
    <Stack gap="none" align="flex-end">
      <Button
        small
        variant={followed ? 'link' : 'secondary'}
        icon={followed ? Check : undefined}
        label={t(followed ? 'symbols.following' : 'symbols.follow')}
        aria-label={t(
          followed ? 'symbols.unfollowCode' : 'symbols.followCode',
          { code },
        )}
        disabled={!online}
        loading={toggle.isPending}
        onPress={() => toggle.mutate({ params: { symbolId: id } })}
      />
      {toggle.isError && <FieldError message={t('symbols.followFailed')} />}
    </Stack>
  );
}
