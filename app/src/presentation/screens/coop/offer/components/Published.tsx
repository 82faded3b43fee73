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
  const isSchedule = sent.outcome === 'schedule';
  const view = (id: string): void =>
    navigation.dispatch(
      isSchedule
        ? StackActions.replace('Schedule', { scheduleId: id })
        : StackActions.replace('Lot', { auctionId: id }),
    );
  return (
    <Screen
      footer={
        <>
          {'id' in sent && (
            <Button
              label={t(
                isSchedule
                  ? 'offer.published.viewSchedule'
                  : 'offer.published.viewLot',
              )}
              onPress={() => view(sent.id)}
            />
          )}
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
          icon={'id' in sent ? CircleCheck : TriangleAlert}
          tone={'id' in sent ? 'success' : 'warning'}
          title={t(`offer.published.${sent.outcome}`)}
          message={t(`offer.published.${sent.outcome}Hint`)}
        >
          {'offer' in sent && <OfferGist offer={sent.offer} />}
        </Outcome>
      </Stack>
    </Screen>
  );
}
