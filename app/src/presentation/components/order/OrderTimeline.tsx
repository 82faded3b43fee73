import type { OrderDetail } from '@kwian/core/contract/orders/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import { makeStyles } from '../../theme/theme';
import { AppText } from '../display/AppText';
import { IconDisc } from '../display/IconDisc';
import { Section } from '../layout/Section';
import { Row, Stack } from '../layout/Stack';
import { ORDER_STATE_LOOKS } from './OrderStateBadge';

export function OrderTimeline({
  timeline,
}: Pick<OrderDetail, 'timeline'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Section title={t('orders.timeline.title')}>
      <View role="list" aria-label={t('orders.timeline.title')}>
        {timeline.map(({ state, at }, index) => (
          <Row key={state} role="listitem" gap="md" align="stretch">
            <Stack gap="none" align="center">
              <IconDisc size={32} {...ORDER_STATE_LOOKS[state]} />
              {index < timeline.length - 1 && <View style={styles.thread} />}
            </Stack>
            <Stack gap="none" fill style={styles.words}>
              <AppText variant="strong">
                {t(`orders.timeline.${state}`)}
              </AppText>
              <AppText variant="caption" color="muted">
                {format.time(at, 'dateTime')}
              </AppText>
            </Stack>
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
