import { symbolRoutes, type ListedSymbol } from '@kwian/core/contract/symbols';
import { useQueryClient } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { FieldError } from '../../../components/common/Field';
import { Stack } from '../../../components/common/Stack';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useOnline } from '../../../hooks/useOnline';
import { refreshAreas } from '../../../store/refreshAreas';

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
      alsoChanges: ['auctions'],
      // Stays busy until the symbol says so too, or the old label would flash.
      onSuccess: () => refreshAreas(client, ['symbols']),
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
