import type { ReactElement } from 'react';
import { Platform, Switch } from 'react-native';
import { useTheme } from '../../theme/theme';
import type { IconShape } from '../display/Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconShape;
  flush?: boolean;
  checked: boolean;
  disabled?: boolean;
  onChange: (checked: boolean) => void;
}

/** A setting that takes effect at once. */
export function SwitchRow({
  checked,
  disabled,
  onChange,
  ...row
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={checked}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.onGradient}
          {...Platform.select({ web: { activeThumbColor: colors.onGradient } })}
        />
      }
    />
  );
}
