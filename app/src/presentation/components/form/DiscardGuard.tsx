import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { DiscardSheet } from './DiscardSheet';

/** Asks before a screen with unsaved typing is left. Leaving as part of a submit is let through. */
export function DiscardGuard<Values extends FieldValues, Output>({
  control,
  onDiscard,
}: {
  control: Control<Values, unknown, Output>;
  onDiscard?: () => void;
}): ReactElement | null {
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
    <DiscardSheet
      onDiscard={() => {
        setLeaving(null);
        onDiscard?.();
        navigation.dispatch(leaving);
      }}
      onKeep={() => setLeaving(null)}
    />
  );
}
