import { resultSheetRoutes } from '@kwian/core/contract/auctions/resultSheet';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDocument } from '../../hooks/api/useShareDocument';
import { useOnline } from '../../hooks/connection/useOnline';
import { errorMessage } from '../../i18n/errorMessage';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { Callout } from '../display/Callout';
import { Stack } from '../layout/Stack';

export function ShareResultSheet({
  auctionId,
}: {
  auctionId: string;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const share = useShareDocument(resultSheetRoutes.resultSheet);
  return (
    <Stack gap="xs">
      <Button
        variant="secondary"
        icon={Share2}
        label={t('adminAuctions.resultSheet.share')}
        disabled={!isOnline}
        loading={share.isPending}
        onPress={() => share.mutate({ params: { id: auctionId } })}
      />
      {share.error ? (
        <Callout tone="danger" message={errorMessage(share.error)} />
      ) : (
        <AppText variant="caption" color="muted" align="center">
          {t('adminAuctions.resultSheet.message')}
        </AppText>
      )}
    </Stack>
  );
}
