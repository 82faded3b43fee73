import {
  use,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { ScrollToViewContext } from '../layout/FocusScrollView';

interface FocusTargetProps {
  ref: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** A form focuses its first invalid field. For a field without a text input, that scrolls it into view. */
export function FocusTarget({ ref, children }: FocusTargetProps): ReactElement {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);
  useImperativeHandle(ref, () => ({
    focus(): void {
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));
  return (
    <View ref={viewRef} collapsable={false}>
      {children}
    </View>
  );
}
