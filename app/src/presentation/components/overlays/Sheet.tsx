import X from 'lucide-react-native/icons/x';
import {
  useDeferredValue,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Easing,
  Platform,
  Pressable,
  StyleSheet,
  View,
  type ScrollView,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme/theme';
import { IconButton } from '../controls/IconButton';
import { AppText, MAX_FIXED_FONT_SCALE } from '../display/AppText';
import { FocusScrollView } from '../layout/FocusScrollView';
import { KeyboardSafeView } from '../layout/KeyboardSafeView';
import { ScreenModal } from './ScreenModal';

const RISE_MS = 220;
const RISE_DISTANCE = 160;
/** Longer than the gap in a double tap. */
const SHIELD_MS = 400;

/** A sheet's pill appears under the finger that opened it, so a double tap must reach nothing. */
function DoubleTapShield(): ReactElement | null {
  const [isUp, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}

function useRise(): Animated.Value {
  const [offset] = useState(() => new Animated.Value(RISE_DISTANCE));
  useEffect(() => {
    const rise = Animated.timing(offset, {
      toValue: 0,
      duration: RISE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [offset]);
  return offset;
}

export interface SheetProps {
  title: string;
  /** Sits between the title and the close button. */
  aside?: ReactNode;
  onClose: () => void;
  /** Holds the sheet open, while a request that it made is in flight. */
  busy?: boolean;
  /** Keeps the end of the children in view as they grow, so that an error added there is seen. */
  scrollsToEnd?: boolean;
  /** Stays in view under the scrolling children. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** For a `SheetFrame` whose content is replaced while it is open. */
export function SheetPanel({
  title,
  aside,
  onClose,
  busy,
  scrollsToEnd,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useRise();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <>
      <KeyboardSafeView>
        <Pressable
          aria-hidden
          tabIndex={-1}
          disabled={busy}
          onPress={onClose}
          style={styles.outside}
        />
        <Animated.View
          onAccessibilityEscape={busy ? undefined : onClose}
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.heading}>
            <AppText
              variant="header"
              role="heading"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            {aside}
            <IconButton
              icon={X}
              label={t('common.close')}
              disabled={busy}
              onPress={onClose}
            />
          </View>
          <FocusScrollView
            ref={scrollRef}
            onContentSizeChange={() => {
              if (scrollsToEnd) scrollRef.current?.scrollToEnd();
            }}
            tabIndex={0}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              footer ? styles.aboveFooter : null,
            ]}
          >
            {children}
          </FocusScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardSafeView>
      <DoubleTapShield />
    </>
  );
}

/** The modal and its scrim, around a `SheetPanel`. */
export function SheetFrame({
  title,
  onClose,
  busy,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  // The scrim answers the tap at once; the panel, which costs more, follows it.
  const hasDimmed = useDeferredValue(true, false);
  const close = (): void => {
    if (!busy) onClose();
  };
  return (
    <ScreenModal transparent aria-label={title} onRequestClose={close}>
      <View style={[StyleSheet.absoluteFill, styles.scrim]} />
      {hasDimmed && children}
    </ScreenModal>
  );
}

/** Open for as long as it is mounted, so that every opening starts afresh. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <SheetFrame {...props}>
      <SheetPanel {...props} />
    </SheetFrame>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  scrim: { backgroundColor: colors.scrim },
  outside: { flexGrow: 1, minHeight: 56 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingBottom: space.xs,
    paddingLeft: space.gutter,
    paddingRight: space.sm,
  },
  title: { flex: 1 },
  content: {
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
  aboveFooter: { paddingBottom: space.sm },
  footer: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingHorizontal: space.gutter,
    paddingBottom: space.md,
  },
}));
