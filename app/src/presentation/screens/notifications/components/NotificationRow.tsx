import {
  notificationRoutes,
  type Notification,
} from '@kwian/core/contract/services/notifications';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/controls/ListRow';
import { AppText } from '../../../components/display/AppText';
import { useApiMutation } from '../../../hooks/api/useApiMutation';
import { useOnline } from '../../../hooks/connection/useOnline';
import { useUser } from '../../../hooks/session/useUser';
import { useFormat } from '../../../i18n/useFormat';
import { NOTICE_KINDS } from '../../../notices/noticeKinds';
import { wordNotice } from '../../../notices/wordNotice';
import { useOpenSubject } from '../hooks/useOpenSubject';

export function NotificationRow({
  notification,
}: {
  notification: Notification;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const online = useOnline();
  const openSubject = useOpenSubject();
  const markRead = useApiMutation(notificationRoutes.markRead);
  const { id, type, read, createdAt } = notification;
  const { icon, tone } = NOTICE_KINDS[type];
  const { title, body } = wordNotice(
    notification,
    useUser().role,
    format.language,
  );

  function open(): void {
    // The second half of a double tap would open it twice.
    if (!navigation.isFocused()) return;
    if (!read && online) markRead.mutate({ params: { id } });
    openSubject(notification);
  }

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={body}
      highlighted={!read}
      onPress={open}
    >
      <AppText
        variant={read ? 'caption' : 'label'}
        color={read ? 'muted' : 'primary'}
      >
        {format.join(
          format.time(createdAt),
          read ? null : t('notifications.unread'),
        )}
      </AppText>
    </ListRow>
  );
}
