import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { Touchable } from '../controls/Touchable';

interface CardProps extends ViewProps {
  variant?: 'outlined' | 'filled' | 'raised';
  /** Makes the whole card one button, which then cannot hold another. */
  onPress?: () => void;
}

export function Card({
  variant = 'outlined',
  onPress,
  style,
  ...view
}: CardProps): ReactElement {
  const styles = useStyles();
  const look = [styles.card, styles[variant], style];
  return onPress ? (
    <Touchable {...view} onPress={() => onPress()} style={look} />
  ) : (
    <View {...view} style={look} />
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  card: {
    gap: space.sm,
    padding: space.gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  outlined: { backgroundColor: colors.card },
  filled: { backgroundColor: colors.surface, borderColor: colors.surface },
  raised: {
    backgroundColor: colors.card,
    borderRadius: radius.section,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
}));
