import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { Icon, type IconShape } from '../display/Icon';
import { IconDisc } from '../display/IconDisc';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Drawn in a disc of the row's `tone`. */
  icon?: IconShape;
  tone?: Tone;
  /** Muted words before the chevron. */
  value?: string;
  /** A badge or a control of its own, in place of the chevron. */
  trailing?: ReactNode;
  /** Tints the row, as for an unread notice. */
  highlighted?: boolean;
  /** Drops the gutter and the hairline, for a row inside a card or a padded screen. */
  flush?: boolean;
  onPress?: () => void;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  value,
  trailing,
  highlighted,
  flush,
  onPress,
  children,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} onTint={highlighted} />}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {value ? (
        <AppText color="muted" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
    </>
  );
  return (
    <View
      style={[
        styles.row,
        !flush && styles.inset,
        highlighted && styles.highlighted,
      ]}
    >
      {onPress ? (
        <Touchable onPress={() => onPress()} style={styles.main}>
          {content}
          {!trailing && <Icon icon={ChevronRight} color="outline" />}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  inset: {
    paddingHorizontal: space.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
  },
  highlighted: { backgroundColor: colors.tint },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%' },
}));
