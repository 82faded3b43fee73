import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, type ConfirmSheetProps } from '../overlays/ConfirmSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onKeep: () => void;
}

export function useDiscardQuestion({
  onDiscard,
  onKeep,
}: DiscardSheetProps): ConfirmSheetProps {
  const { t } = useTranslation();
  return {
    destructive: true,
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.keep'),
    onConfirm: onDiscard,
    onClose: onKeep,
  };
}

export function DiscardSheet({
  children,
  ...answers
}: PropsWithChildren<DiscardSheetProps>): ReactElement {
  return (
    <ConfirmSheet {...useDiscardQuestion(answers)}>{children}</ConfirmSheet>
  );
}
