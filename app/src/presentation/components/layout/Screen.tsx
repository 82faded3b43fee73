import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme/theme';
import { FocusScrollView, type FocusScrollViewProps } from './FocusScrollView';
import { KeyboardSafeView } from './KeyboardSafeView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenBodyProps extends FocusScrollViewProps {
  /** Puts the gutter around the children and a gap between them. */
  padded?: boolean;
}

/** The scrolling part of a screen, for a `scroll={false}` screen that loads it first. */
export function ScreenBody({
  padded = true,
  ...scroll
}: ScreenBodyProps): ReactElement {
  const styles = useStyles();
  return (
    <FocusScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.body}
      contentContainerStyle={[styles.content, padded && styles.padded]}
      {...scroll}
    />
  );
}

/** The bar that stays under a ScreenBody, and above the keyboard. */
export function ScreenFooter({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <View style={useStyles().footer}>{children}</View>;
}

interface ScreenProps extends ScreenHeaderProps {
  /** Off for a screen that draws its own top, status bar inset included. */
  header?: boolean;
  /** Off for a list, or any child that scrolls by itself; the children then get no gutter. */
  scroll?: boolean;
  padded?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  header = true,
  scroll = true,
  padded,
  footer,
  children,
  ...heading
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: isAboveTabBar ? 0 : bottom,
  };
  return (
    <View style={[styles.page, safeArea]}>
      <KeyboardSafeView>
        {header && <ScreenHeader {...heading} />}
        <View style={styles.body}>
          {scroll ? (
            <ScreenBody padded={padded}>{children}</ScreenBody>
          ) : (
            children
          )}
        </View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardSafeView>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { flexGrow: 1 },
  padded: {
    gap: space.field,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  // Where a keyboard leaves too little room, the top gives way and the controls stay.
  footer: {
    flexShrink: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
