import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { DiscardSheet } from './DiscardSheet';

/** Asks before a screen with unsaved typing is left. Leaving as part of a submit is let through. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
  onDiscard,
}: {
  control: Control<Values, unknown, Output>;
  /** Deletes the form's draft. A form that has one can also be left with it kept. */
  onDiscard?: () => void;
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

  const leave = (): void => {
    setLeaving(null);
    navigation.dispatch(leaving);
  };

  return (
    <DiscardSheet
      onDiscard={() => {
        onDiscard?.();
        leave();
      }}
      onKeep={() => setLeaving(null)}
    >
      {onDiscard && (
        <Button
          variant="secondary"
          label={t('common.draft.keep')}
          onPress={leave}
        />
      )}
    </DiscardSheet>
  );
}
