import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName, Tone } from '../../theme/colors';
import { useTheme } from '../../theme/theme';

/** Imported one by one, from `lucide-react-native/icons/<name>`: the barrel weighs 1.9 MB. */
export type IconShape = LucideIcon;

interface IconProps {
  icon: IconShape;
  size?: number;
  color?: ColorName;
  tone?: Tone;
}

/** Decoration only: the words beside an icon, or its button's label, carry the meaning. */
export const Icon = memo(function Icon({
  icon: Shape,
  size = 20,
  color = 'label',
  tone,
}: IconProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden>
      <Shape size={size} color={tone ? tones[tone].text : colors[color]} />
    </View>
  );
});
