import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { makeStyles } from '../../theme/theme';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  /** Words, or an element such as a badge. */
  value: ReactNode;
  /** A smaller line under the value. */
  hint?: string;
  /** For the figure that sums the others up. */
  strong?: boolean;
  tone?: Tone;
}

/** A label with its value opposite. */
export function DetailRow({
  label,
  value,
  hint,
  strong,
  tone,
}: DetailRowProps): ReactElement {
  const styles = useStyles();
  const isWords = typeof value === 'string' || typeof value === 'number';
  return (
    <View style={styles.row}>
      <AppText color="muted" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.value}>
        {isWords ? (
          <AppText
            variant={strong ? 'title' : 'strong'}
            tone={tone}
            align="right"
            style={styles.words}
          >
            {value}
          </AppText>
        ) : (
          value
        )}
        {hint ? (
          <AppText variant="caption" color="muted" align="right">
            {hint}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  label: { flexShrink: 1 },
  // Half a card holds a nine-digit amount in large text.
  value: { flex: 1, minWidth: '50%', alignItems: 'flex-end' },
  words: { maxWidth: '100%' },
}));
