import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useObservable } from '../../../hooks/app/useObservable';
import { useRuntime } from '../../../hooks/app/useRuntime';
import { ConfirmEmailPrompt } from '../../account/components/ConfirmEmailPrompt';
import { useMissingPermission } from '../hooks/useMissingPermission';
import { PermissionOffer } from './PermissionOffer';

/** The next step that would bring news outside the app. One at a time leaves room for the list. */
export function SetupPrompt({
  style,
}: {
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { settings } = useRuntime();
  const { dismissedOffer } = useObservable(settings);
  const permission = useMissingPermission();
  if (!permission || permission === dismissedOffer)
    return <ConfirmEmailPrompt style={style} />;
  return (
    <View style={style}>
      <PermissionOffer
        permission={permission}
        onDismiss={() => settings.setState({ dismissedOffer: permission })}
      />
    </View>
  );
}
