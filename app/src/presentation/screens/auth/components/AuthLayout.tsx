import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/controls/IconButton';
import { Touchable } from '../../../components/controls/Touchable';
import {
  AppText,
  MAX_FIXED_FONT_SCALE,
} from '../../../components/display/AppText';
import { Gradient } from '../../../components/display/Gradient';
import { Icon } from '../../../components/display/Icon';
import { Mark } from '../../../components/display/Mark';
import { LightStatusBar } from '../../../components/layout/LightStatusBar';
import { Screen, ScreenBody } from '../../../components/layout/Screen';
import { Row, Stack } from '../../../components/layout/Stack';
import { useServices } from '../../../hooks/app/useServices';
import { useEdition } from '../../../hooks/session/useEdition';
import { useLanguage } from '../../../i18n/i18n';
import { LANGUAGE_NAMES } from '../../../i18n/languageNames';
import { makeStyles } from '../../../theme/theme';

function LanguageSwitch(): ReactElement {
  const styles = useStyles();
  const { language } = useServices();
  const other = useLanguage() === 'th' ? 'en' : 'th';
  return (
    <Touchable onPress={() => language.choose(other)} style={styles.language}>
      <Icon icon={Languages} size={16} color="onGradient" />
      <AppText
        variant="label"
        color="onGradient"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      >
        {LANGUAGE_NAMES[other]}
      </AppText>
    </Touchable>
  );
}

interface AuthLayoutProps {
  title: string;
  message?: string;
  /** The first screen gives the mark all the spare room. The others keep it small, for the keyboard's sake. */
  opening?: boolean;
  children: ReactNode;
}

/** The brand on its gradient, above a panel with round top corners. */
export function AuthLayout({
  title,
  message,
  opening,
  children,
}: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const appName = t(`auth.appName.${useEdition()}`);
  const Brand = opening ? Stack : Row;
  return (
    <Screen header={false} scroll={false}>
      <LightStatusBar />
      <Gradient style={{ height: top }} />
      <ScreenBody padded={false}>
        <Gradient style={[styles.head, opening && styles.grow]}>
          <Row
            justify={opening ? 'flex-end' : 'space-between'}
            style={styles.bar}
          >
            {!opening && (
              <IconButton
                icon={ArrowLeft}
                label={t('common.back')}
                color="onGradient"
                onPress={() => navigation.goBack()}
              />
            )}
            <LanguageSwitch />
          </Row>
          <Brand gap="md" align="center" justify="center" style={styles.brand}>
            <Mark size={opening ? 96 : 48} />
            <AppText
              variant="hero"
              color="onGradient"
              maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
            >
              {appName}
            </AppText>
          </Brand>
        </Gradient>
        <View style={styles.panel}>
          <Stack gap="xs">
            <AppText variant="header" role="heading">
              {title}
            </AppText>
            {message ? <AppText color="muted">{message}</AppText> : null}
          </Stack>
          {children}
        </View>
      </ScreenBody>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  grow: { flexGrow: 1 },
  head: { paddingBottom: radius.sheet },
  bar: { paddingTop: space.sm, paddingLeft: space.xs, paddingRight: space.md },
  brand: { flexGrow: 1, paddingBottom: space.xl },
  language: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: space.gutter,
    borderRadius: radius.pill,
    backgroundColor: colors.gradientShade,
  },
  panel: {
    gap: space.field,
    marginTop: -radius.sheet,
    padding: space.gutter,
    paddingTop: space.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
}));
