import type { Dispute } from '@kwian/core/contract/orders/dispute';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/controls/Button';
import { Callout } from '../../../components/display/Callout';
import { DisputeAnswer } from '../../../components/order/DisputeSection';
import { ConfirmSheet } from '../../../components/overlays/ConfirmSheet';

interface NewAnswerProps {
  dispute: Dispute;
  onRead: () => void;
}

/** Takes the place of the send button until an answer that arrived meanwhile has been read. */
export function NewAnswer({ dispute, onRead }: NewAnswerProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Callout tone="danger" message={t('orders.desk.readFirst')} />
      <Button
        label={t('orders.desk.readAnswer')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <ConfirmSheet
          title={t('orders.desk.newAnswer')}
          confirmLabel={t('orders.desk.answerRead')}
          cancelLabel={t('common.back')}
          onConfirm={onRead}
          onClose={() => setOpen(false)}
        >
          <DisputeAnswer dispute={dispute} />
        </ConfirmSheet>
      )}
    </>
  );
}
