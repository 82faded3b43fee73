import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Icon, type IconShape } from '../display/Icon';
import { IconDisc } from '../display/IconDisc';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  label: string;
  hint?: string;
  icon?: IconShape;
  selected: boolean;
  onPress: () => void;
}

/** One of several options, for those that need a line of explanation. */
export function ChoiceCard({
  label,
  hint,
  icon,
  selected,
  onPress,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.card, selected && styles.selected]}
    >
      {icon && <IconDisc icon={icon} />}
      <View style={styles.words}>
        <AppText variant="strong">{label}</AppText>
        {hint ? (
          <AppText variant="caption" color="muted">
            {hint}
          </AppText>
        ) : null}
      </View>
      <Icon
        icon={selected ? CircleCheck : Circle}
        size={22}
        color={selected ? 'primary' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
  words: { flex: 1 },
}));
