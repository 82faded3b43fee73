import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../theme/theme';
import { IconButton } from '../controls/IconButton';
import { AppText, MAX_FIXED_FONT_SCALE } from '../display/AppText';
import { Gradient } from '../display/Gradient';
import { LightStatusBar } from './LightStatusBar';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Takes the place of going back, which a screen pushed on a stack offers by itself. */
  onBack?: () => void;
  /** Icon buttons or a small button, opposite the title. */
  actions?: ReactNode;
  /** Draws the header on the gradient. */
  brand?: boolean;
}

function usePop(): (() => void) | undefined {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed =
    state?.type === 'stack' && state.routes[0]?.key !== route?.key;
  return isPushed ? () => navigation?.goBack() : undefined;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  actions,
  brand,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const pop = usePop();
  const goBack = onBack ?? pop;
  const Ground = brand ? Gradient : View;
  const color = brand ? 'onGradient' : 'text';
  return (
    <Ground style={{ paddingTop: insets.top }}>
      {brand && <LightStatusBar />}
      <View style={styles.bar}>
        {goBack && (
          <IconButton
            icon={ArrowLeft}
            label={t('common.back')}
            color={color}
            onPress={goBack}
          />
        )}
        <View style={[styles.titles, !goBack && styles.leading]}>
          {title ? (
            <AppText
              role="heading"
              variant={subtitle ? 'section' : 'header'}
              color={color}
              numberOfLines={subtitle ? 1 : 2}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {title}
            </AppText>
          ) : null}
          {subtitle ? (
            <AppText
              variant="caption"
              color={brand ? 'onGradientMuted' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              style={styles.subtitle}
            >
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {actions}
      </View>
    </Ground>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 56,
    paddingLeft: space.xs,
    paddingRight: space.sm,
  },
  titles: { flex: 1, paddingVertical: space.xs },
  leading: { paddingLeft: space.md },
  subtitle: { marginTop: -space.xs },
}));
