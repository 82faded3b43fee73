import type { Load, LoadInput } from '@kwian/core/contract/orders/loads';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../../hooks/connection/useOnline';
import { ConfirmButton } from '../../form/ConfirmButton';
import { ScreenBody, ScreenFooter } from '../../layout/Screen';
import { toLoadInput, type WeighingForm } from './useWeighingForm';
import { WeighingMerger } from './WeighingMerger';
import { WeighingSubmitButton } from './WeighingSubmitButton';

interface WeighingEditorProps {
  /** The cooperative's load, or the buyer's reading of it. */
  kind: 'load' | 'reading';
  form: WeighingForm;
  /** The server's latest figures, to merge with the edit. */
  saved: Partial<Load> | undefined;
  onSave: (input: LoadInput) => Promise<unknown>;
  onRemove: (() => Promise<unknown>) | undefined;
  children: ReactNode;
}

/** Saves or removes one truck's weighing, and then leaves the screen. */
export function WeighingEditor({
  kind,
  form,
  saved,
  onSave,
  onRemove,
  children,
}: WeighingEditorProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <>
      <ScreenBody>
        {children}
        {onRemove && (
          <ConfirmButton
            small
            label={t(`orders.delivery.${kind}.remove`)}
            question={t(`orders.delivery.${kind}.removeQuestion`)}
            message={t(`orders.delivery.${kind}.removeMessage`)}
            onConfirm={() => onRemove().then(form.close)}
          />
        )}
      </ScreenBody>
      <ScreenFooter>
        <WeighingSubmitButton
          form={form}
          label={t(`orders.delivery.${kind}.save`)}
          disabled={!online}
          onPress={form.submit(values =>
            onSave(toLoadInput(values)).then(form.close),
          )}
        />
      </ScreenFooter>
      {saved && <WeighingMerger form={form} saved={saved} />}
    </>
  );
}
