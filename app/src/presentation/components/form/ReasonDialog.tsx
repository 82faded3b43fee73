import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useOnline } from '../../hooks/connection/useOnline';
import { Chip, ChipRow } from '../controls/Chip';
import { ConfirmSheet } from '../overlays/ConfirmSheet';
import { useDiscardQuestion } from './DiscardSheet';
import { FormTextField } from './fields';
import { FormError } from './FormError';
import { useSchemaForm } from './useSchemaForm';

interface ReasonDialogProps {
  title: string;
  message?: string;
  /** The field's label, where "Reason" does not fit. */
  label?: string;
  /** The contract's schema of the one field, such as `body.shape.reason`. */
  schema: z.ZodType<string, string>;
  /** Ready-made reasons; a tap puts one in the field. */
  suggestions?: readonly string[];
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** The dialog closes once this resolves, and shows why if it rejects. */
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks for a typed reason before an action. Open for as long as it is mounted. */
export function ReasonDialog({
  label,
  schema,
  suggestions,
  onSubmit,
  onClose,
  children,
  ...sheet
}: ReasonDialogProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const form = useSchemaForm(z.object({ reason: schema }), { reason: '' });
  const { isDirty, isSubmitted, isSubmitting } = form.formState;
  const [isDiscarding, setDiscarding] = useState(false);
  const discardQuestion = useDiscardQuestion({
    onDiscard: onClose,
    onKeep: () => setDiscarding(false),
  });

  // One sheet asks both: iOS cannot present a modal while another is closing.
  if (isDiscarding) return <ConfirmSheet {...discardQuestion} />;

  return (
    <ConfirmSheet
      {...sheet}
      busy={isSubmitting}
      scrollsToEnd={isSubmitted}
      disabled={!online}
      onClose={isDirty ? () => setDiscarding(true) : onClose}
      onConfirm={form.submit(async ({ reason }) => {
        await onSubmit(reason);
        onClose();
      })}
    >
      {children}
      {suggestions && (
        <ChipRow wrap>
          {suggestions.map(reason => (
            <Chip
              key={reason}
              role="button"
              label={reason}
              onPress={() => form.reset({ reason })}
            />
          ))}
        </ChipRow>
      )}
      <FormTextField
        control={form.control}
        name="reason"
        label={label ?? t('common.reason')}
        multiline
      />
      <FormError control={form.control} />
    </ConfirmSheet>
  );
}
