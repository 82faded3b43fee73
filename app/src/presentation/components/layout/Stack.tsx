import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';
import { useTheme, type Theme } from '../../theme/theme';

interface StackProps extends ViewProps {
  gap?: keyof Theme['space'];
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

/** A column whose gap comes from the theme. */
export function Stack({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...view
}: StackProps): ReactElement {
  const { space } = useTheme();
  return (
    <View
      // A phone drops a view that only lays out its children, live region or not.
      collapsable={!view['aria-live']}
      {...view}
      style={[
        { gap: space[gap], alignItems: align, justifyContent: justify },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  wrap,
  style,
  ...stack
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <Stack
      gap="sm"
      align="center"
      {...stack}
      style={[
        { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' },
        style,
      ]}
    />
  );
}
