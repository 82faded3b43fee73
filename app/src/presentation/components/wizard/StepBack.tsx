import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardSheet } from '../form/DiscardSheet';

export interface StepBackProps {
  /** Absent where going back leaves the wizard. */
  onBack?: () => void;
  /** Leaving would lose work, so it takes a confirmation. */
  unsaved?: boolean;
}

/** Makes going back, with Android's button too, go a step back. */
export function StepBack({
  onBack,
  unsaved = false,
}: StepBackProps): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  usePreventRemove(onBack !== undefined || unsaved, ({ data: { action } }) => {
    if (action.type !== 'GO_BACK') navigation.dispatch(action);
    else if (onBack) onBack();
    else setLeaving(action);
  });

  if (!leaving) return null;
  return (
    <DiscardSheet
      onDiscard={() => {
        setLeaving(null);
        navigation.dispatch(leaving);
      }}
      onKeep={() => setLeaving(null)}
    />
  );
}
