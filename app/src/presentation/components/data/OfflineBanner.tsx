import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { LinkTrouble } from '../../hooks/connection/useLinkTrouble';
import { makeStyles } from '../../theme/theme';
import { AppText, MAX_FIXED_FONT_SCALE } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Row } from '../layout/Stack';

const ICONS = { offline: WifiOff, reconnecting: RefreshCw, stale: RefreshCw };

/** Lies under the status bar, above the screen. */
export function OfflineBanner({
  trouble,
}: {
  trouble: LinkTrouble;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Row
      role="status"
      aria-live="polite"
      justify="center"
      style={[styles.banner, { paddingTop: top }]}
    >
      <Icon icon={ICONS[trouble]} size={16} tone="warning" />
      <AppText
        variant="label"
        tone="warning"
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        style={styles.words}
      >
        {t(`shell.${trouble}`)}
      </AppText>
    </Row>
  );
}

const useStyles = makeStyles(({ tones, space }) => ({
  banner: {
    paddingHorizontal: space.gutter,
    backgroundColor: tones.warning.fill,
  },
  words: { flexShrink: 1, paddingVertical: space.xs },
}));
