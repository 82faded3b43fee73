import {
  scheduleRoutes,
  type Schedule,
} from '@kwian/core/contract/offers/schedules';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../../components/controls/Button';
import { Callout } from '../../../../components/display/Callout';
import { ConfirmButton } from '../../../../components/form/ConfirmButton';
import { ScreenFooter } from '../../../../components/layout/Screen';
import { Row } from '../../../../components/layout/Stack';
import { useApiMutation } from '../../../../hooks/api/useApiMutation';
import { useOnline } from '../../../../hooks/connection/useOnline';
import { errorMessage } from '../../../../i18n/errorMessage';
import { useHasEditDraft } from '../../offer/hooks/useOfferEdit';

interface StopButtonProps {
  schedule: Schedule;
  how: 'pause' | 'end';
}

export function StopButton({ schedule, how }: StopButtonProps): ReactElement {
  const { t } = useTranslation();
  const stop = useApiMutation(scheduleRoutes[how]);
  return (
    <ConfirmButton
      variant={how === 'end' ? 'danger' : 'secondary'}
      label={t(`coop.schedule.${how}.action`)}
      question={t(`coop.schedule.${how}.title`)}
      message={t(`coop.schedule.${how}.message`)}
      onConfirm={() => stop.mutateAsync({ params: { id: schedule.id } })}
      style={how === 'pause' && styles.wide}
    />
  );
}

export function ScheduleActions({
  schedule,
}: {
  schedule: Schedule;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const resume = useApiMutation(scheduleRoutes.resume);
  const hasEditDraft = useHasEditDraft(schedule.id);
  const isPaused = schedule.state === 'paused';
  return (
    <ScreenFooter>
      {isPaused && resume.error && (
        <Callout tone="danger" message={errorMessage(resume.error)} />
      )}
      <Row wrap>
        {isPaused ? (
          <Button
            label={t('coop.schedule.resume')}
            loading={resume.isPending}
            disabled={!online}
            onPress={() => resume.mutate({ params: { id: schedule.id } })}
            style={styles.wide}
          />
        ) : (
          <StopButton schedule={schedule} how="pause" />
        )}
        <Button
          variant={isPaused ? 'secondary' : 'primary'}
          label={t(hasEditDraft ? 'coop.continueEdit' : 'offer.title.schedule')}
          onPress={() =>
            navigation.navigate('OfferWizard', { editScheduleId: schedule.id })
          }
          style={styles.wide}
        />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ wide: { flexGrow: 1 } });
