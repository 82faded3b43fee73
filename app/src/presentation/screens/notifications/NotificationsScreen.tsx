import { notificationRoutes } from '@kwian/core/contract/services/notifications';
import { MINUTE_MS } from '@kwian/core/limits';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { PagedList } from '../../components/data/PagedList';
import { Callout } from '../../components/display/Callout';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useApiList } from '../../hooks/api/useApiList';
import { useApiMutation } from '../../hooks/api/useApiMutation';
import { useOnline } from '../../hooks/connection/useOnline';
import { useServerNow } from '../../hooks/connection/useServerNow';
import { useUser } from '../../hooks/session/useUser';
import { errorMessage } from '../../i18n/errorMessage';
import { useFormat } from '../../i18n/useFormat';
import { isKnownType } from '../../notices/noticeKinds';
import { makeStyles } from '../../theme/theme';
import { NotificationRow } from './components/NotificationRow';
import { SetupPrompt } from './components/SetupPrompt';
import { useUnreadCount } from './hooks/useUnreadCount';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { role } = useUser();
  const online = useOnline();
  const nowMs = useServerNow(MINUTE_MS);
  const list = useApiList(notificationRoutes.list, {});
  const unread = useUnreadCount();
  const markAll = useApiMutation(notificationRoutes.markAllRead);
  return (
    <Screen
      title={t('notifications.title')}
      scroll={false}
      actions={
        unread > 0 && (
          <Button
            variant="link"
            label={t('notifications.markAllRead')}
            disabled={!online}
            loading={markAll.isPending}
            onPress={() => markAll.mutate({})}
          />
        )
      }
    >
      {markAll.error && (
        <View style={styles.callout}>
          <Callout
            tone="danger"
            message={errorMessage(markAll.error)}
            onDismiss={markAll.reset}
          />
        </View>
      )}
      <SetupPrompt style={styles.callout} />
      <PagedList
        layout="rows"
        list={{
          ...list,
          items: list.items.filter(({ type }) => isKnownType(type)),
        }}
        keyOf={notification => notification.id}
        bandOf={notification => format.day(notification.createdAt, nowMs)}
        renderItem={notification => (
          <NotificationRow notification={notification} />
        )}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.empty.title')}
            message={t(`notifications.empty.${role}`)}
          />
        }
      />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({
  callout: { paddingHorizontal: space.gutter, paddingBottom: space.md },
}));
