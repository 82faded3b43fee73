import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Asks before a screen with unsaved typing is left. Leaving as part of a submit is let through. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control,
  });
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(
    isDirty && !isSubmitting && !isSubmitSuccessful,
    ({ data }) => setLeaving(data.action),
  );
  if (!leaving) return null;
  return (
    <ConfirmSheet
      destructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.keep')}
      onConfirm={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onClose={() => setLeaving(null)}
    />
  );
}
