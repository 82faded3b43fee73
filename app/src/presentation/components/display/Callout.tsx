import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { makeStyles, useTheme } from '../../theme/theme';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { AppText } from './AppText';
import { Icon, type IconShape } from './Icon';

const ICONS: Record<Tone, IconShape> = {
  neutral: Info,
  info: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export interface Action {
  label: string;
  onPress: () => void;
}

interface CalloutProps {
  message: string;
  title?: string;
  /** A "danger" callout is an alert, which screen readers announce. */
  tone?: Tone;
  icon?: IconShape;
  action?: Action;
  onDismiss?: () => void;
  children?: ReactNode;
}

export function Callout({
  message,
  title,
  tone = 'info',
  icon = ICONS[tone],
  action,
  onDismiss,
  children,
}: CalloutProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const isAlert = tone === 'danger';
  return (
    <View style={[styles.callout, { backgroundColor: tones[tone].fill }]}>
      <Icon icon={icon} tone={tone} />
      <View style={styles.body}>
        <View
          accessible
          role={isAlert ? 'alert' : undefined}
          aria-live={isAlert ? 'assertive' : undefined}
        >
          {title ? (
            <AppText variant="strong" tone={tone}>
              {title}
            </AppText>
          ) : null}
          <AppText variant={title ? 'caption' : 'label'} tone={tone}>
            {message}
          </AppText>
        </View>
        {children}
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="strong" tone={tone} style={styles.link}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon={X}
            label={t('common.close')}
            color="muted"
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ space, radius }) => ({
  callout: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
  },
  body: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -space.sm,
  },
  dismiss: { margin: -space.md, marginLeft: -space.sm },
  link: { textDecorationLine: 'underline' },
}));
