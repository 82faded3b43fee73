import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { FieldError } from '../inputs/Field';
import { Touchable } from './Touchable';

export interface CheckboxProps {
  label: string;
  hint?: string;
  error?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({
  label,
  hint,
  error,
  checked,
  onChange,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        onPress={() => onChange(!checked)}
        style={styles.row}
      >
        <View
          style={[
            styles.box,
            error !== undefined && styles.invalid,
            checked && styles.checked,
          ]}
        >
          {checked && <Icon icon={Check} size={16} color="onPrimary" />}
        </View>
        <View style={styles.words}>
          <AppText>{label}</AppText>
          {hint ? (
            <AppText variant="caption" color="muted">
              {hint}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: 10 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  invalid: { borderColor: colors.danger },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
  words: { flex: 1 },
}));
