import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/app/useServices';

/**
 * Shrinks above the keyboard on both platforms, since Android's edge-to-edge
 * window no longer resizes. It measures its own top, which a banner may push down.
 */
export function KeyboardSafeView({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { KeyboardAvoider } = useServices().device;
  const frame = useRef<View>(null);
  const [offsetTop, setOffsetTop] = useState(0);
  const measureOffset = (): void =>
    frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
      setOffsetTop(pageY),
    );
  return (
    <View ref={frame} onLayout={measureOffset} style={styles.fill}>
      <KeyboardAvoider offsetTop={offsetTop}>{children}</KeyboardAvoider>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
