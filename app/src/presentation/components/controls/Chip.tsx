import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { AppText, MAX_FIXED_FONT_SCALE } from '../display/AppText';
import { Icon, type IconShape } from '../display/Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected?: boolean;
  onPress: () => void;
  icon?: IconShape;
  /** One of several, a switch of its own, or an action. */
  role?: 'radio' | 'checkbox' | 'button';
}

export function Chip({
  label,
  selected = false,
  onPress,
  icon,
  role = 'radio',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = selected ? 'primary' : 'label';
  const shownIcon = selected && role === 'checkbox' ? Check : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {shownIcon && <Icon icon={shownIcon} size={16} color={color} />}
        <AppText
          variant="label"
          weight={selected ? 'heavy' : 'semibold'}
          color={color}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps within its parent. Otherwise it scrolls from edge to edge and brings its own gutter. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (wrap) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolling}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    marginVertical: space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.primary },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrolling: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
  },
}));
