import { orderRoutes } from '@kwian/core/contract/orders/orders';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDocument } from '../../hooks/api/useShareDocument';
import { useOnline } from '../../hooks/connection/useOnline';
import { errorMessage } from '../../i18n/errorMessage';
import { Button } from '../controls/Button';
import { Callout } from '../display/Callout';
import { Sheet } from '../overlays/Sheet';

export function ShareConfirmation({
  orderId,
}: {
  orderId: string;
}): ReactElement {
  const { t } = useTranslation();
  const share = useShareDocument(orderRoutes.confirmation);
  return (
    <>
      <Button
        variant="link"
        icon={Share2}
        label="PDF"
        aria-label={t('orders.confirmation.share')}
        disabled={!useOnline()}
        loading={share.isPending}
        onPress={() => share.mutate({ params: { id: orderId } })}
      />
      {share.error && (
        <Sheet title={t('orders.confirmation.share')} onClose={share.reset}>
          <Callout tone="danger" message={errorMessage(share.error)} />
        </Sheet>
      )}
    </>
  );
}
