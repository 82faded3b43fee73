import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import type { KeyboardAvoiderProps } from '../../domain/device';

/**
 * React Native's own view misses a change in the height of an open keyboard on Android 11+.
 * The library's follows it, also inside a Modal.
 */
export function PhoneKeyboardAvoider({
  offsetTop,
  children,
}: KeyboardAvoiderProps): ReactElement {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={offsetTop}
      style={styles.fill}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
