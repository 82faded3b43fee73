import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Modal, type ModalProps } from 'react-native';

/**
 * An edge-to-edge Modal that is visible only while its screen is focused. A native modal
 * renders above the navigator, so it would otherwise cover the screen that an alert opens.
 */
export function ScreenModal(props: Omit<ModalProps, 'visible'>): ReactElement {
  const isFocused = useIsFocused();
  return (
    <Modal
      visible={isFocused}
      statusBarTranslucent
      navigationBarTranslucent
      {...props}
    />
  );
}
