import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';

/** Keeps the heading or hint above a field in view. */
const TOP_MARGIN = 120;

/** Scrolls the nearest FocusScrollView to one of its descendants. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(
  null,
);

export interface FocusScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** A ScrollView in which a FocusTarget can bring itself into view. */
export function FocusScrollView({
  ref,
  contentContainerStyle,
  children,
  ...scroll
}: FocusScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useImperativeHandle(ref, () => scrollRef.current as ScrollView, []);
  const scrollToView = useCallback((view: View): void => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
    );
  }, []);

  return (
    <ScrollView
      {...scroll}
      ref={scrollRef}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <ScrollToViewContext value={scrollToView}>
          {children}
        </ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
