import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Gavel from 'lucide-react-native/icons/gavel';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Truck from 'lucide-react-native/icons/truck';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../components/controls/Touchable';
import { AppText } from '../components/display/AppText';
import { Icon } from '../components/display/Icon';
import { useUnreadCount } from '../screens/notifications/hooks/useUnreadCount';
import { makeStyles } from '../theme/theme';

const ICONS = {
  Admin: LayoutGrid,
  Auctions: Gavel,
  Symbols: Wheat,
  Orders: Truck,
  Notifications: Bell,
  Account: CircleUser,
  Home: House,
  Lots: Gavel,
};
type TabName = keyof typeof ICONS;

const MAX_COUNT_SHOWN = 99;
/** Five labels share a 360-point bar. */
const MAX_LABEL_SCALE = 1.15;

interface TabProps {
  name: TabName;
  selected: boolean;
  unread: number;
  onPress: () => void;
}

function Tab({ name, selected, unread, onPress }: TabProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tab = t(`shell.tabs.${name}`);
  const color = selected ? 'primary' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={unread > 0 ? t('shell.unread', { tab, unread }) : tab}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.disc, selected && styles.selectedDisc]}>
        <Icon icon={ICONS[name]} size={22} color={color} />
        {unread > 0 && (
          <View style={styles.badge}>
            <AppText
              weight="heavy"
              color="page"
              allowFontScaling={false}
              style={styles.small}
            >
              {unread > MAX_COUNT_SHOWN ? `${MAX_COUNT_SHOWN}+` : unread}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        weight="semibold"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.small}
      >
        {tab}
      </AppText>
    </Touchable>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const unread = useUnreadCount();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => (
        <Tab
          key={key}
          name={name as TabName}
          selected={index === state.index}
          unread={name === 'Notifications' ? unread : 0}
          onPress={() => {
            navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            navigation.navigate(name);
          }}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors, space, radius, size }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: size.touch,
    paddingVertical: 6,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 52,
    height: 30,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedDisc: { backgroundColor: colors.tint },
  badge: {
    position: 'absolute',
    top: -2,
    left: 28,
    alignItems: 'center',
    minWidth: 18,
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.danger,
  },
  small: { fontSize: 11, lineHeight: 18 },
}));
