import type {
  OrderDetail,
  OrderEvent,
  TimelineEntry,
} from '@kwian/core/contract/orders/orders';
import { formatWeighing } from '@kwian/core/format/weighing';
import type { OrderState } from '@kwian/core/rules/orders/orderStates';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { IconDisc } from '../display/IconDisc';
import { Section } from '../layout/Section';
import { Row, Stack } from '../layout/Stack';
import { PhotoGrid } from '../photo/PhotoGrid';
import { ORDER_STATE_LOOKS } from './OrderStateBadge';

type EntryKind = OrderState | OrderEvent | 'extended' | 'declined';

function getEntryKind({ state, event, by }: TimelineEntry): EntryKind {
  if (event) return event;
  if (state === 'awaiting_delivery' && by === 'admin') return 'extended';
  return state === 'resolved' && by !== 'admin' ? 'declined' : state;
}

function EntryIcon({ entry }: { entry: TimelineEntry }): ReactElement {
  return entry.event ? (
    <IconDisc
      size={32}
      tone="neutral"
      icon={entry.load ? Weight : MessageSquare}
    />
  ) : (
    <IconDisc size={32} {...ORDER_STATE_LOOKS[entry.state]} />
  );
}

function EntryText({
  entry,
  order,
}: {
  entry: TimelineEntry;
  order: OrderDetail;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { by, at, load } = entry;
  const replacedPhotoUrls = load?.photoUrls.filter(
    url => !order.deliveryPhotos.includes(url),
  );
  return (
    <Stack gap="none" fill style={useStyles().words}>
      <AppText variant="strong">
        {t(`orders.timeline.${getEntryKind(entry)}`, {
          who: t(`orders.timeline.who.${by === 'market' ? 'admin' : by}`),
          number: String(load?.number),
        })}
      </AppText>
      {load && (
        <AppText variant="caption">
          {format.join(
            ...formatWeighing(load, format.language),
            load.transportReference,
          )}
        </AppText>
      )}
      <AppText variant="caption" color="muted">
        {format.time(at, 'dateTime')}
      </AppText>
      {replacedPhotoUrls?.length ? (
        <PhotoGrid urls={replacedPhotoUrls} />
      ) : null}
    </Stack>
  );
}

export function OrderTimeline({ order }: { order: OrderDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Section title={t('orders.timeline.title')}>
      <View role="list" aria-label={t('orders.timeline.title')}>
        {order.timeline.map((entry, index, { length }) => (
          <Row key={index} role="listitem" gap="md" align="stretch">
            <Stack gap="none" align="center">
              <EntryIcon entry={entry} />
              {index < length - 1 && <View style={styles.thread} />}
            </Stack>
            <EntryText entry={entry} order={order} />
          </Row>
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  thread: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { paddingTop: space.xs, paddingBottom: space.sm },
}));
