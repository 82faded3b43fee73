import {
  useRef,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
} from 'react-native';

function watchKeyboard(onChange: () => void): () => void {
  const watches = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => watches.forEach(watch => watch.remove());
}

// Android reports a keyboard that has gone as one the height of the system bars.
const shouldAvoid = (): boolean =>
  Platform.OS !== 'android' || Keyboard.isVisible();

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
  const enabled = useSyncExternalStore(watchKeyboard, shouldAvoid);
  const measure = (): void =>
    frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
      setTop(pageY),
    );
  return (
    <View ref={frame} onLayout={measure} style={styles.fill}>
      <KeyboardAvoidingView
        enabled={enabled}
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
