import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/**
 * Shrinks above the keyboard on both platforms, since Android's edge-to-edge
 * window no longer resizes. It measures its own top, which a banner may push down.
 */
export function KeyboardSafeView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  const measure = (): void =>
    frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
      setTop(pageY),
    );
  return (
    <View ref={frame} onLayout={measure} style={styles.fill}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={styles.fill}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
