import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/controls/Button';
import { Screen } from '../../../../components/layout/Screen';
import { Stack } from '../../../../components/layout/Stack';
import { Outcome } from '../../../../components/states/Outcome';
import type { Sent } from '../hooks/useSendOffer';
import { OfferGist } from './OfferGist';

export function Published({ sent }: { sent: Sent }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, kind, status, offer } = sent;
  const isOnOffer =
    status === 'live' || status === 'scheduled' || status === 'active';
  const view = (): void =>
    navigation.dispatch(
      kind === 'schedule'
        ? StackActions.replace('Schedule', { scheduleId: id })
        : StackActions.replace('Lot', { auctionId: id }),
    );
  return (
    <Screen
      footer={
        <>
          <Button label={t(`offer.published.view.${kind}`)} onPress={view} />
          <Button
            variant="secondary"
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <Stack fill justify="center">
        <Outcome
          icon={isOnOffer ? CircleCheck : TriangleAlert}
          tone={isOnOffer ? 'success' : 'warning'}
          title={t(`offer.published.${status}`)}
          message={t(
            isOnOffer
              ? `offer.published.${status}Hint`
              : 'offer.published.earlierHint',
          )}
        >
          <OfferGist
            offer={offer}
            lotNumber={sent.kind === 'auction' ? sent.lotNumber : undefined}
          />
        </Outcome>
      </Stack>
    </Screen>
  );
}
