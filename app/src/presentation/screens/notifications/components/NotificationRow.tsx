import {
  notificationRoutes,
  type Notification,
} from '@kwian/core/contract/notifications';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useOnline } from '../../../hooks/useOnline';
import { useUser } from '../../../hooks/useUser';
import { useFormat } from '../../../i18n/useFormat';
import { useOpenSubject } from '../hooks/useOpenSubject';
import { NOTICE_KINDS } from '../noticeKinds';
import { wordNotice } from '../wordNotice';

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
